<resources>
    <color name="accent">#0B7A52</color>
    <color name="background">#F6F7F8</color>
    <color name="logo_tile">#252233</color>
</resources>

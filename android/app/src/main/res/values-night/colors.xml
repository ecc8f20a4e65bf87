<resources>
    <color name="accent">#6FE8B4</color>
    <color name="background">#14121D</color>
</resources>

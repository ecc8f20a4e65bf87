<resources>
    <string name="app_name">Kinworth</string>
</resources>

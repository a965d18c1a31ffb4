<resources>
    <string name="app_name">Farestub</string>
</resources>

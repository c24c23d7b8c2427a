<resources>
    <string name="app_name">Dagrapport</string>
</resources>

<resources>
    <string name="app_name">Feuille de route</string>
</resources>

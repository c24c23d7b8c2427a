<resources>
    <string name="app_name">Daily Report</string>
</resources>

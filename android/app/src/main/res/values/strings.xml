<resources>
    <string name="app_name">DriverDailyReport</string>
</resources>

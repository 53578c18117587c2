<resources>
    <string name="app_name">Formula 1 Calendar</string>
</resources>

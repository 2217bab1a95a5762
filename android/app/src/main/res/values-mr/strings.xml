<resources>
    <string name="app_name">उदय</string>
</resources>

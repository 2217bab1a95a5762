<resources>
    <string name="app_name">উদয়</string>
</resources>

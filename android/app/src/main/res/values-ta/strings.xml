<resources>
    <string name="app_name">உதயா</string>
</resources>

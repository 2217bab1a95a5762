<resources>
    <string name="app_name">ಉದಯ</string>
</resources>

<resources>
    <string name="app_name">ఉదయ</string>
</resources>

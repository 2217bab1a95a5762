<resources>
    <string name="app_name">ഉദയ</string>
</resources>

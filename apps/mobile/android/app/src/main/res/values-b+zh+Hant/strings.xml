<resources>
    <string name="app_name">看房筆記</string>
</resources>

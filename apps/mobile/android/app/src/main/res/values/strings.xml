<resources>
    <string name="app_name">Viewing Notes</string>
</resources>

<resources>
    <string name="app_name">Torit</string>
</resources>

<resources>
    <string name="app_name">তড়িৎ</string>
</resources>

<resources>
    <string name="app_name">Sitehand</string>
</resources>

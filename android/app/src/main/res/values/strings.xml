<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Data Rights</string>
    <string name="title_activity_main">Data Rights</string>
    <string name="package_name">app.gdprdatarights.phone</string>
    <string name="custom_url_scheme">app.gdprdatarights.phone</string>
</resources>

<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Procurement</string>
    <string name="title_activity_main">Procurement</string>
    <string name="package_name" translatable="false">com.example.procurement</string>
    <string name="custom_url_scheme" translatable="false">com.example.procurement</string>
</resources>

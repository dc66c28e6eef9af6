<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">企业采购</string>
    <string name="title_activity_main">企业采购</string>
</resources>

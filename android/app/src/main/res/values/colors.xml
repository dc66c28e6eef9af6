<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="masthead">#10392d</color>
    <color name="pine">#17553f</color>
</resources>

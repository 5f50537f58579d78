<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#173F8F</color>
    <color name="accent">#173F8F</color>
    <color name="ground">#F3F5F9</color>
</resources>

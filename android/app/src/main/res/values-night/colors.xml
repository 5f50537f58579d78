<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#9BBAFF</color>
    <color name="ground">#0B111D</color>
</resources>

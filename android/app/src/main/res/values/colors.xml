<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#17143A</color>
    <color name="primary">#FFC83D</color>
    <color name="sky_top">#141138</color>
    <color name="sky_bottom">#4A2C8A</color>
</resources>

<resources>
    <!-- The pulse line of assets/icon.svg, on a 24-unit grid. -->
    <string name="pulse_path" translatable="false">M3,13H5.79L10.1,4.79L11.28,13.75L14.5,9.66L17.83,13H21V15H17L14.67,12.67L9.92,18.73L8.94,11.31L7,15H3V13Z</string>
    <color name="icon_gradient_start">#065F46</color>
    <color name="icon_gradient_end">#10B981</color>
</resources>

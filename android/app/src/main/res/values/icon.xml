<resources>
    <!-- The pulse line of assets/icon.svg, on an 84-unit grid. -->
    <string name="pulse_path" translatable="false">M21,44H31L38,27L43,57L50,38L55,44H63</string>
    <color name="icon_gradient_start">#065F46</color>
    <color name="icon_gradient_end">#10B981</color>
</resources>

<resources>
    <color name="primary">#0B63B6</color>
    <color name="window_background">#E1EAF4</color>
</resources>

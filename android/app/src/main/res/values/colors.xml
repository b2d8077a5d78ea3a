<!-- Mirrors LightPalette in App/Theme/Palette.ts. -->
<resources>
    <color name="brand">#4CC3D9</color>
    <color name="link">#0A6B7C</color>
    <color name="window_background">#FFFFFF</color>
</resources>

<!-- Mirrors DarkPalette in App/Theme/Palette.ts. -->
<resources>
    <color name="link">#6FD2E4</color>
    <color name="window_background">#0E1315</color>
</resources>

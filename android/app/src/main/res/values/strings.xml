<resources>
    <string name="app_name">NoiseDocket</string>
</resources>

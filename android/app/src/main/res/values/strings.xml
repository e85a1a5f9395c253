<resources>
    <string name="app_name">Atoll</string>
</resources>

<resources>
    <string name="app_name">Field Control</string>
</resources>

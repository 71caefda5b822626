<resources>
    <string name="app_name">TacticalEventCompanion</string>
</resources>

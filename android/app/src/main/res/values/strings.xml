<resources>
    <string name="app_name">Barrier Access</string>
</resources>

<resources>
    <string name="app_name">BarrierAccess</string>
</resources>

<network-security-config>
    <!-- An on-premises instance has a private CA, which the user installs on the phone. -->
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>

<resources>
    <color name="ground">#1a1a2e</color>
    <color name="glow">#00f7ff</color>
</resources>

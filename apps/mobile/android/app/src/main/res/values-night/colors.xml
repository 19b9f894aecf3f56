<resources>
    <color name="accent">#ff8a4c</color>
    <color name="background">#0b0a0c</color>
</resources>

<resources>
    <color name="accent">#b4430b</color>
    <color name="background">#f7f6f4</color>
    <color name="icon_background">#1b1a1e</color>
</resources>

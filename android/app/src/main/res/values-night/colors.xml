<resources>
    <color name="accent">#A5B4FC</color>
    <color name="screen_background">#0F172A</color>
</resources>

<resources>
    <color name="accent">#4F46E5</color>
    <color name="icon_background">#4F46E5</color>
    <color name="screen_background">#F8FAFC</color>
</resources>

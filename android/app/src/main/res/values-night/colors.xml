<resources>
    <color name="page">#05232b</color>
    <color name="accent">#7cc0f0</color>
</resources>

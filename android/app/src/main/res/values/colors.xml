<resources>
    <color name="night">#002b36</color>
    <color name="page">#fdf6e3</color>
    <color name="accent">#7d2e08</color>
</resources>

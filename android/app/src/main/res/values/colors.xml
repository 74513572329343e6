<resources>
    <color name="page">#1A1E16</color>
    <color name="accent">#9DB88A</color>
    <color name="ic_launcher_background">#12231A</color>
</resources>

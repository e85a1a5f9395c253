<resources>
    <color name="background">#F5F8FA</color>
    <color name="accent">#0369A1</color>
    <color name="icon_background">#101418</color>
</resources>

<resources>
    <color name="background">#F7F5F0</color>
    <color name="primary">#0F6B5C</color>
    <color name="icon_background">#0F6B5C</color>
</resources>

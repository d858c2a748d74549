<resources>
    <color name="background">#121715</color>
    <color name="primary">#6FCFB9</color>
</resources>

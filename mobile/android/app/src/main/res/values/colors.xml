<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#00707A</color>
    <color name="icon_background">#00565E</color>
</resources>

<resources>
    <color name="navy">#152D5E</color>
    <color name="page">#FFFFFF</color>
    <color name="mark">@color/navy</color>
</resources>

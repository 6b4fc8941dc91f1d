<resources>
    <color name="accent">#62C268</color>
    <color name="bootsplash_background">@color/accent</color>
    <color name="canvas">#FFFFFF</color>
    <color name="good">#1E6B27</color>
</resources>

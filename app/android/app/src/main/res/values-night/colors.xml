<resources>
    <color name="canvas">#000000</color>
    <color name="good">#62C268</color>
</resources>

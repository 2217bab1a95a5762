<resources>
    <color name="background">#1b1c1f</color>
    <color name="accent">#4fd1c3</color>
</resources>

<!-- These repeat the tokens of src/shared/theme/colors.ts. -->
<resources>
    <color name="background">#ffffff</color>
    <color name="accent">#08776e</color>
    <color name="hero_background">#23215c</color>
    <color name="sun">#f29b30</color>
    <color name="moon_illuminated">#fff6dc</color>
</resources>

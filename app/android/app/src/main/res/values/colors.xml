<resources>
    <color name="accent">#274DD3</color>
</resources>

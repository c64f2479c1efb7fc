<resources>
    <color name="accent">#90CAF9</color>
</resources>

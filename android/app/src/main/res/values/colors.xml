<resources>
    <color name="brand">#1565C0</color>
    <color name="brand_dark">#0D47A1</color>
    <color name="accent">@color/brand</color>
</resources>

<resources>
    <color name="accent">#FF8A3C</color>
    <color name="accent_text">#B84A00</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#1F1F1F</color>
</resources>

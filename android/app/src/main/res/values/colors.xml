<resources>
    <color name="background">#F8FAF9</color>
    <color name="primary">#047857</color>
</resources>

<resources>
  <color name="accent">#B23A2A</color>
  <color name="background">#F5F1E8</color>
  <color name="icon_background">#B23A2A</color>
</resources>

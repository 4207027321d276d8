<resources>
  <color name="accent">#F08A72</color>
  <color name="background">#10151B</color>
</resources>

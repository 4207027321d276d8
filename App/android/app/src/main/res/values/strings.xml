<resources>
  <string name="app_name">Mingtang</string>
</resources>

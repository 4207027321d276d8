<resources>
  <string name="app_name">明堂</string>
</resources>

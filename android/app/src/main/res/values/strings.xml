<resources>
  <string name="app_name">Hivelog</string>
</resources>
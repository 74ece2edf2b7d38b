<resources>
    <string name="app_name">Northstep</string>
</resources>

<resources>
    <string name="app_name">Provento</string>
</resources>

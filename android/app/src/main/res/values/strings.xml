<resources>
    <string name="app_name">Someday Isles</string>
</resources>

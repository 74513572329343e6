<resources>
    <string name="app_name">Pinewater</string>
</resources>

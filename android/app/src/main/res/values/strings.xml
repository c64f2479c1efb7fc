<resources>
    <string name="app_name">Formash</string>
</resources>

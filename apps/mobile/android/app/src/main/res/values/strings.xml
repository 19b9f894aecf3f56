<resources>
    <string name="app_name">Tuckleaf</string>
</resources>

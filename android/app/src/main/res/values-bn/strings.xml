<resources>
    <string name="app_name">ফরমাশ</string>
</resources>

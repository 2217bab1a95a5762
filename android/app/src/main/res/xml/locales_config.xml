<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="hi" />
    <locale android:name="ta" />
    <locale android:name="te" />
    <locale android:name="ml" />
    <locale android:name="kn" />
    <locale android:name="mr" />
    <locale android:name="bn" />
</locale-config>

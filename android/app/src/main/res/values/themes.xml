<resources>
    <style name="Theme.Udaya" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- The app draws its own fields. AppCompat's underline drawable can crash React Native's TextInput. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Udaya.Launch" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/hero_background</item>
        <item name="postSplashScreenTheme">@style/Theme.Udaya</item>
    </style>
</resources>

<resources>
    <!-- Android 12 and later draw the launcher icon on this background. -->
    <style name="Theme.Kinworth.Launch">
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>

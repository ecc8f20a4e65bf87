<resources>
    <style name="Theme.Kinworth" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colors the text cursor, the selection handles and the date dialog. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="Theme.Kinworth.Launch">
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>

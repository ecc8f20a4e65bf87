<!-- A launcher shows the central 72 of 108 dp, so the mark is inset by a sixth. -->
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/logo_tile" />
    <foreground>
        <inset android:drawable="@drawable/logo_mark" android:inset="16.67%" />
    </foreground>
    <monochrome>
        <inset android:drawable="@drawable/logo_mark" android:inset="16.67%" />
    </monochrome>
</adaptive-icon>

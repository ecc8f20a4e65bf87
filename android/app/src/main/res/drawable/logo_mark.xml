<!-- The shapes of assets/logo.svg, without the tile. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M10,22L24,10.5L38,22"
        android:strokeColor="#A0F5A0"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.6" />
    <path
        android:fillColor="#C6C2FF"
        android:pathData="M15.5,30h1.5a2,2 0,0 1,2 2v4a2,2 0,0 1,-2 2h-1.5a2,2 0,0 1,-2 -2v-4a2,2 0,0 1,2 -2z" />
    <path
        android:fillColor="#72E1F5"
        android:pathData="M23.25,26h1.5a2,2 0,0 1,2 2v8a2,2 0,0 1,-2 2h-1.5a2,2 0,0 1,-2 -2v-8a2,2 0,0 1,2 -2z" />
    <path
        android:fillColor="#C7FB33"
        android:pathData="M31,23h1.5a2,2 0,0 1,2 2v11a2,2 0,0 1,-2 2h-1.5a2,2 0,0 1,-2 -2v-11a2,2 0,0 1,2 -2z" />
</vector>

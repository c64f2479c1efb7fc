<!-- The tiles of assets/images/logo.svg, centred in an adaptive icon's canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#BBDEFB"
            android:fillType="evenOdd"
            android:pathData="M18 15h13.5a3 3 0 0 1 3 3v13.5a3 3 0 0 1 -3 3h-13.5a3 3 0 0 1 -3 -3v-13.5a3 3 0 0 1 3 -3zM24.75 24.25a4.4 4.4 0 0 1 0 -7a4.4 4.4 0 0 1 0 7zM25.25 24.75a4.4 4.4 0 0 1 7 0a4.4 4.4 0 0 1 -7 0zM24.75 25.25a4.4 4.4 0 0 1 0 7a4.4 4.4 0 0 1 0 -7zM24.25 24.75a4.4 4.4 0 0 1 -7 0a4.4 4.4 0 0 1 7 0z" />
        <path
            android:fillColor="#BBDEFB"
            android:fillType="evenOdd"
            android:pathData="M40.5 15h13.5a3 3 0 0 1 3 3v13.5a3 3 0 0 1 -3 3h-13.5a3 3 0 0 1 -3 -3v-13.5a3 3 0 0 1 3 -3zM47.25 24.25a4.4 4.4 0 0 1 0 -7a4.4 4.4 0 0 1 0 7zM47.75 24.75a4.4 4.4 0 0 1 7 0a4.4 4.4 0 0 1 -7 0zM47.25 25.25a4.4 4.4 0 0 1 0 7a4.4 4.4 0 0 1 0 -7zM46.75 24.75a4.4 4.4 0 0 1 -7 0a4.4 4.4 0 0 1 7 0z" />
        <path
            android:fillColor="#BBDEFB"
            android:fillType="evenOdd"
            android:pathData="M18 37.5h13.5a3 3 0 0 1 3 3v13.5a3 3 0 0 1 -3 3h-13.5a3 3 0 0 1 -3 -3v-13.5a3 3 0 0 1 3 -3zM24.75 46.75a4.4 4.4 0 0 1 0 -7a4.4 4.4 0 0 1 0 7zM25.25 47.25a4.4 4.4 0 0 1 7 0a4.4 4.4 0 0 1 -7 0zM24.75 47.75a4.4 4.4 0 0 1 0 7a4.4 4.4 0 0 1 0 -7zM24.25 47.25a4.4 4.4 0 0 1 -7 0a4.4 4.4 0 0 1 7 0z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M40.5 37.5h13.5a3 3 0 0 1 3 3v13.5a3 3 0 0 1 -3 3h-13.5a3 3 0 0 1 -3 -3v-13.5a3 3 0 0 1 3 -3zM40.9 48.6l3.6 3.6a1.5 1.5 0 0 0 2.12 0l7.1 -7.1a1.5 1.5 0 0 0 -2.12 -2.12l-6.04 6.04l-2.54 -2.54a1.5 1.5 0 0 0 -2.12 2.12z" />
    </group>
</vector>

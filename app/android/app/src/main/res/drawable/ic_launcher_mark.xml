<?xml version="1.0" encoding="utf-8"?>
<!-- The tick is cut out, so that this also serves as the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:fillColor="#06210A"
            android:fillType="evenOdd"
            android:pathData="M32,55 L19.3,41.7 A18,18 0 1 1 44.7,41.7 Z M22.41,30.59 L28.41,36.59 A2.25,2.25 0 0 0 31.66,36.52 L42.66,24.52 A2.25,2.25 0 0 0 39.34,21.48 L29.93,31.75 L25.59,27.41 A2.25,2.25 0 0 0 22.41,30.59 Z" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<!-- The small icon of alerts, which JavaScript asks for by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-9">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M32,55 L19.3,41.7 A18,18 0 1 1 44.7,41.7 Z M22.41,30.59 L28.41,36.59 A2.25,2.25 0 0 0 31.66,36.52 L42.66,24.52 A2.25,2.25 0 0 0 39.34,21.48 L29.93,31.75 L25.59,27.41 A2.25,2.25 0 0 0 22.41,30.59 Z" />
    </group>
</vector>

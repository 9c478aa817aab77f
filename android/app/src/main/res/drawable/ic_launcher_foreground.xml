<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M13 15h22a3 3 0 0 1 3 3v2.5a3.5 3.5 0 0 0 0 7V30a3 3 0 0 1-3 3H13a3 3 0 0 1-3-3v-2.5a3.5 3.5 0 0 0 0-7V18a3 3 0 0 1 3-3z"
            android:strokeColor="@color/text"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
        <path
            android:pathData="m19.5 24 3.2 3.2 6-6.2"
            android:strokeColor="@color/text"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.6" />
    </group>
</vector>

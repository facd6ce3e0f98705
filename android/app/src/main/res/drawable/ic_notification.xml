<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M104,16c-2,16 10,24 24,38c16,15 30,34 30,62c0,36 -26,60 -58,60s-58,-24 -58,-60c0,-20 8,-34 18,-46c2,7 6,11 11,13c0,-30 12,-54 33,-67Z M69,115a10,13 0,1 0,20 0a10,13 0,1 0,-20 0Z M111,115a10,13 0,1 0,20 0a10,13 0,1 0,-20 0Z" />
</vector>

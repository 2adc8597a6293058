<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M4,10 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0 M12,10 L15,7 M12,18 V22 M9,22 H15"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="2" />
</vector>

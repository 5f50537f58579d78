<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M32,11l17,6v14c0,10.5 -7,18.5 -17,22c-10,-3.5 -17,-11.5 -17,-22V17zM24,24.5h16a1.5,1.5 0 0 1 0,3h-16a1.5,1.5 0 0 1 0,-3zM24,30.5h16a1.5,1.5 0 0 1 0,3h-16a1.5,1.5 0 0 1 0,-3zM24,36.5h9a1.5,1.5 0 0 1 0,3h-9a1.5,1.5 0 0 1 0,-3z" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="112"
    android:viewportHeight="112">
    <group android:translateX="14" android:translateY="14">
        <path
            android:pathData="@string/pulse_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>

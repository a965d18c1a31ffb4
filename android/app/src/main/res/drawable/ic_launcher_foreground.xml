<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:translateX="26" android:translateY="26">
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="@string/mark_path" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="36" android:translateY="36">
        <path
            android:fillColor="@color/mark"
            android:fillType="evenOdd"
            android:pathData="@string/mark_path" />
    </group>
</vector>

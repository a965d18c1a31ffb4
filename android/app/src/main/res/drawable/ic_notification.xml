<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="1" android:translateY="1">
        <path
            android:fillColor="@android:color/white"
            android:fillType="evenOdd"
            android:pathData="@string/mark_path" />
    </group>
</vector>

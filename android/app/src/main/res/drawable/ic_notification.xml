<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M29,66 L92,22 M12,92 h84" android:strokeColor="#ffffff" android:strokeWidth="12" android:strokeLineCap="round" />
    <path android:pathData="M16,92 V60 a6,6 0 0 1 6,-6 h14 a6,6 0 0 1 6,6 v32 z" android:fillColor="#ffffff" />
</vector>

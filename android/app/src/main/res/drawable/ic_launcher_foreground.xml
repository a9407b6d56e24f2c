<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- assets/icon.svg, shrunk into the circle that every launcher shows -->
    <group android:pivotX="54" android:pivotY="51" android:scaleX="0.6" android:scaleY="0.6">
        <path android:pathData="M29,66 L87,28" android:strokeColor="#ffffff" android:strokeWidth="10" android:strokeLineCap="round" />
        <path android:pathData="M45.7,55 L55.8,48.5 M65.8,41.9 L75.8,35.3" android:strokeColor="#ef4444" android:strokeWidth="10" />
        <path android:pathData="M18,88 V62 a6,6 0 0 1 6,-6 h10 a6,6 0 0 1 6,6 v26 z" android:fillColor="#00f7ff" />
        <path android:pathData="M25,66 a4,4 0 1 0 8,0 a4,4 0 1 0 -8,0" android:fillColor="#1a1a2e" />
        <path android:pathData="M16,88 h76" android:strokeColor="#00f7ff" android:strokeWidth="4" android:strokeLineCap="round" />
    </group>
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#40E0D0"
        android:pathData="M54,41 L54,68.5 L39.6,76.6 Q36.4,78.2 37.6,74.8 L52.3,42.2 Q52.9,41 54,41 Z" />
    <path
        android:fillColor="#25B5AC"
        android:pathData="M54,41 L54,68.5 L68.4,76.6 Q71.6,78.2 70.4,74.8 L55.7,42.2 Q55.1,41 54,41 Z" />
    <path
        android:pathData="M49.5,36.5 L49.5,26.5 L58.5,36.5 L58.5,26.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.8" />
</vector>

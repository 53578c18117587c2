<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M39 35h30a7 7 0 0 1 7 7v28a7 7 0 0 1 -7 7H39a7 7 0 0 1 -7 -7V42a7 7 0 0 1 7 -7zM43 30v9M65 30v9"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M38 46h8v8h-8zM54 46h8v8h-8zM46 54h8v8h-8zM62 54h8v8h-8zM38 62h8v8h-8zM54 62h8v8h-8z" />
</vector>

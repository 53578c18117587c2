<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/accent" />
    <item android:drawable="@drawable/app_mark" />
</layer-list>

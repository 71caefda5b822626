<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/night" />
    <item android:drawable="@mipmap/ic_launcher_foreground" android:width="216dp" android:height="216dp" android:gravity="center" />
</layer-list>

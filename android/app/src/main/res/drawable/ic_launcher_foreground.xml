<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:scaleX="2.25" android:scaleY="2.25" android:translateX="27" android:translateY="27">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/icon_path" />
    </group>
</vector>

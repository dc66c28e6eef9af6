<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M44 43v-5a10 10 0 0 1 20 0v5h-3.5v-5a6.5 6.5 0 0 0-13 0v5z" android:fillColor="#d9b35c" android:fillType="evenOdd" />
    <path android:pathData="M35 43h38l2.5 34h-43z" android:fillColor="#ffffff" android:fillType="evenOdd" />
    <path android:pathData="M50.5 55h7v16h-7zM61 49h7v22h-7z" android:fillColor="#10392d" android:fillType="evenOdd" />
    <path android:pathData="M40 61h7v10h-7z" android:fillColor="#d9b35c" android:fillType="evenOdd" />
</vector>

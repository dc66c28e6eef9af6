<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="1.9" android:scaleY="1.9">
        <path android:pathData="M44 43v-5a10 10 0 0 1 20 0v5h-3.5v-5a6.5 6.5 0 0 0-13 0v5zM35 43h38l2.5 34h-43zM50.5 55h7v16h-7zM61 49h7v22h-7zM40 61h7v10h-7z" android:fillColor="#ffffff" android:fillType="evenOdd" />
    </group>
</vector>

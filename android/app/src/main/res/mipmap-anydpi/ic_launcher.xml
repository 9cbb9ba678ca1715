<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#0B63B6" android:pathData="M20 54A34 34 0 0 1 88 54A34 34 0 0 1 20 54Z" />
        <group android:pivotX="54" android:pivotY="54" android:rotation="45">
            <path android:fillColor="#FFFFFF" android:pathData="M49 28V38L54 41.5L59 38V28A13 13 0 0 1 59 52V77A5 5 0 0 1 49 77V52A13 13 0 0 1 49 28Z" />
        </group>
        <path android:fillColor="#FFC247" android:pathData="M53 69.3H72A3 3 0 0 1 72 75.3H53A3 3 0 0 1 53 69.3Z" />
    </group>
</vector>

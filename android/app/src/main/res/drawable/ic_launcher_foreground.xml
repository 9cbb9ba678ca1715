<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="45">
        <path android:fillColor="#FFFFFF" android:pathData="M49 28V38L54 41.5L59 38V28A13 13 0 0 1 59 52V77A5 5 0 0 1 49 77V52A13 13 0 0 1 49 28Z" />
    </group>
    <path android:fillColor="#FFC247" android:pathData="M53 69.3H72A3 3 0 0 1 72 75.3H53A3 3 0 0 1 53 69.3Z" />
</vector>

<!-- The mark of src/shared/ui/Logo.tsx, scaled into the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.7"
        android:scaleY="0.7"
        android:translateX="20.4"
        android:translateY="19.5">
        <path
            android:fillColor="@color/sun"
            android:pathData="M28,60 a20,20 0 0,1 40,0 z" />
        <path
            android:pathData="M48,32 v-7 M28.2,40.2 l-5,-5 M67.8,40.2 l5,-5"
            android:strokeColor="@color/sun"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M18,67 h60"
            android:strokeColor="@color/moon_illuminated"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>

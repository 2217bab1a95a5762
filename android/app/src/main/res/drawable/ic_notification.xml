<!-- src/platform/native/notifier.ts refers to this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="-12"
        android:translateY="-10">
        <path
            android:fillColor="#ffffff"
            android:pathData="M28,60 a20,20 0 0,1 40,0 z" />
        <path
            android:pathData="M48,32 v-7 M28.2,40.2 l-5,-5 M67.8,40.2 l5,-5"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M18,67 h60"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>

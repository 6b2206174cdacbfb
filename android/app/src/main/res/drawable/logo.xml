<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="128dp" android:height="128dp" android:viewportWidth="64" android:viewportHeight="64">
  <path android:fillColor="@color/accent" android:pathData="M30,1.536a4,4 0 0 1 4,0l23.4,13.5a4,4 0 0 1 2,3.464v27a4,4 0 0 1 -2,3.464l-23.4,13.5a4,4 0 0 1 -4,0l-23.4,-13.5a4,4 0 0 1 -2,-3.464v-27a4,4 0 0 1 2,-3.464z"/>
  <path android:fillColor="#221B10" android:pathData="M20,19.5h24a2.5,2.5 0 0 1 0,5h-24a2.5,2.5 0 0 1 0,-5zM20,29.5h24a2.5,2.5 0 0 1 0,5h-24a2.5,2.5 0 0 1 0,-5zM20,39.5h13a2.5,2.5 0 0 1 0,5h-13a2.5,2.5 0 0 1 0,-5z"/>
</vector>

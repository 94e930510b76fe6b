<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/icon_gradient_end"
        android:startColor="@color/icon_gradient_start" />
</shape>

<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:textViewStyle">@style/AppTextView</item>
        <item name="android:windowBackground">@color/screen_background</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <!--
        React Native measures text by advance width, but from Android 15 a TextView wraps it by glyph
        bounds. Bengali glyphs overhang, so the last word would wrap to a line outside the view.
    -->
    <style name="AppTextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/icon_background</item>
        <item name="android:statusBarColor">@color/icon_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="start_nap_label">Start nap</string>
  <string-array name="start_nap_phrases">
    <item>start nap</item>
    <item>start a nap</item>
  </string-array>

  <string name="start_night_label">Start night</string>
  <string-array name="start_night_phrases">
    <item>start night sleep</item>
    <item>start night</item>
  </string-array>
</resources>

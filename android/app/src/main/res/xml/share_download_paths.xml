<?xml version="1.0" encoding="utf-8"?>
<!--
  Overrides the file of the same name in react-native-share, which omits the
  external cache. react-native-view-shot writes to whichever cache has more space.
-->
<paths>
    <cache-path name="cache" path="/" />
    <external-cache-path name="external_cache" path="/" />
</paths>

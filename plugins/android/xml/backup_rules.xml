<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only AsyncStorage's database is included, so the token is not. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
</full-backup-content>

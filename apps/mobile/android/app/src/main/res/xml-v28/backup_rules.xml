<!-- Android 9 to 11: the library moves to a new phone, and never to cloud backup. -->
<full-backup-content>
    <include domain="file" path="library" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="mmkv" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>

<!-- The rules of data_extraction_rules.xml, for Android 9 to 11. -->
<full-backup-content>
    <include domain="file" path="." requireFlags="clientSideEncryption" />
    <include domain="database" path="." requireFlags="clientSideEncryption" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    <exclude domain="database" path="notifee_core_database" />
</full-backup-content>

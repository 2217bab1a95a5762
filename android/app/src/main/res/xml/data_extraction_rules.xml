<!--
    Two files must not be restored. The keychain entry is encrypted with a key that stays in the old phone's Keystore.
    Notifee's database would list reminders as scheduled although the new phone has no alarms for them.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="." />
        <include domain="database" path="." />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
        <exclude domain="database" path="notifee_core_database" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
        <include domain="database" path="." />
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
        <exclude domain="database" path="notifee_core_database" />
    </device-transfer>
</data-extraction-rules>

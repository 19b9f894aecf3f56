<!-- Android 12 and later: the library moves to a new phone, and never to cloud backup. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="library" />
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>

<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup no longer covers a transfer to a new phone.
     A copied queue would share its numbering with the old phone's. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>

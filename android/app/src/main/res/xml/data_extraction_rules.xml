<data-extraction-rules>
    <!-- Boards move to a new phone. The passcode entry cannot, because its key stays behind. -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>

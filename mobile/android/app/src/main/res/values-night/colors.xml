<resources>
    <color name="background">#101214</color>
    <color name="primary">#40E0D0</color>
</resources>

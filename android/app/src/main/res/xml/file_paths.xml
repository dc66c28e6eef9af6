<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- Order sheets and exports, handed to the share sheet. -->
    <cache-path name="shared" path="shared/" />
</paths>

<?xml version="1.0" encoding="utf-8"?>
<!--
  MCP servers on the local network and web fetch use HTTP addresses that the user chooses. Android
  cannot allow an address range, so cleartext is allowed by default and refused for the model hub.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
    <domain-config cleartextTrafficPermitted="false">
        <domain includeSubdomains="true">modelscope.cn</domain>
    </domain-config>
</network-security-config>

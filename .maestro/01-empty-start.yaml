appId: app.sayso
---
- runFlow: subflows/launch.yaml
- assertVisible: No boards yet
- tapOn: Buttons
- assertVisible: No buttons yet

appId: app.sayso
---
- runFlow: subflows/reuse-button.yaml
- tapOn: Buttons
- tapOn: Juice
- runFlow: { file: subflows/scroll-and-tap.yaml, env: { LABEL: Dark blue } }
- tapOn: Save
- tapOn: Boards
- assertVisible: Juice / Milk
- assertVisible: Juice / Park
# Juice is dark blue on both boards.
- takeScreenshot: screenshots/reuse

appId: app.sayso
tags: [listen]
---
- runFlow: subflows/create-board.yaml
- longPressOn: Exit
- tapOn: Buttons
- tapOn: Juice
# Say anything except "Juice"; the recording stops by itself.
- runFlow: { file: subflows/scroll-and-tap.yaml, env: { LABEL: Record } }
- extendedWaitUntil:
    visible: Record again
    timeout: 15000
- tapOn: Save
- tapOn: Boards
- tapOn: Juice / Milk
- assertVisible: Exit
# Listen for the recording, and for no synthetic voice.
- tapOn: Juice

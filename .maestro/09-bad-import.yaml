appId: app.sayso
tags: [assisted]
---
- runFlow: subflows/create-board.yaml
- longPressOn: Exit
- tapOn: Settings
- runFlow: { file: subflows/scroll-and-tap.yaml, env: { LABEL: Import setup } }
# By hand: choose any .json file that is not a setup.
- extendedWaitUntil:
    visible: This file isn't a valid board setup
    timeout: 60000
- tapOn: OK
- tapOn: Boards
- assertVisible: Juice / Milk

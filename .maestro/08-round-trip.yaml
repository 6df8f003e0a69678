appId: app.sayso
tags: [assisted]
---
- runFlow: subflows/create-board.yaml
- longPressOn: Exit
- tapOn: Settings
- runFlow:
    { file: subflows/scroll-and-tap.yaml, env: { LABEL: Export setup.* } }
# By hand: save the file from the share sheet.
- extendedWaitUntil:
    visible: Sayso setup .*
    timeout: 15000
- extendedWaitUntil:
    notVisible: Sayso setup .*
    timeout: 60000
- extendedWaitUntil:
    visible: Export setup.*
    timeout: 60000
- runFlow: subflows/launch.yaml
- tapOn: Settings
- runFlow:
    { file: subflows/scroll-and-tap.yaml, env: { LABEL: Import setup.* } }
# By hand: choose the saved file.
- extendedWaitUntil:
    visible: Replace all.*
    timeout: 60000
- tapOn: Replace all.*
- tapOn: Import
- tapOn: Done
- tapOn: Boards
- assertVisible: Juice / Milk

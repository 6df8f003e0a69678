appId: app.sayso
---
- runFlow: subflows/create-board.yaml
- longPressOn: Exit
- tapOn: Lock now
- repeat:
    times: 2
    commands:
      - runFlow:
          { file: subflows/enter-passcode.yaml, env: { PASSCODE: '1234' } }
- assertVisible: Exit
- assertNotVisible: Settings
- longPressOn: Exit
- repeat:
    times: 5
    commands:
      - runFlow:
          { file: subflows/enter-passcode.yaml, env: { PASSCODE: '9876' } }
- assertVisible: .*Try again in .*
- extendedWaitUntil:
    notVisible: .*Try again in .*
    timeout: 35000
- runFlow: { file: subflows/enter-passcode.yaml, env: { PASSCODE: '1234' } }
- assertVisible: Settings

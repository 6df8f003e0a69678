appId: app.sayso
---
# From a fresh install to Boards, with Juice on "Juice / Milk" and on "Juice / Park".
- runFlow: create-board.yaml
- longPressOn: Exit
- tapOn: New board
- tapOn:
    text: Empty slot
    index: 0
- tapOn: Juice
- runFlow: { file: fill-slot.yaml, env: { BUTTON_TEXT: Park } }
- tapOn: Save
- longPressOn: Exit

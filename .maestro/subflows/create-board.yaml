appId: app.sayso
---
# From a fresh install to the Player of the board "Juice / Milk".
- runFlow: launch.yaml
- tapOn: Create board
- runFlow: { file: fill-slot.yaml, env: { BUTTON_TEXT: Juice } }
- runFlow: { file: fill-slot.yaml, env: { BUTTON_TEXT: Milk } }
- tapOn: Save
- assertVisible: Exit

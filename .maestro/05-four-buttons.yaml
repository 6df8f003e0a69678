appId: app.sayso
---
- runFlow: subflows/launch.yaml
- tapOn: Create board
- tapOn: 4 buttons
- tapOn: First/Then
- runFlow: { file: subflows/fill-slot.yaml, env: { BUTTON_TEXT: Toilet } }
- runFlow: { file: subflows/fill-slot.yaml, env: { BUTTON_TEXT: Dress } }
- scroll
- runFlow: { file: subflows/fill-slot.yaml, env: { BUTTON_TEXT: Eat } }
- runFlow: { file: subflows/fill-slot.yaml, env: { BUTTON_TEXT: School } }
- tapOn: Save
- assertVisible: Exit
- assertVisible: { text: Dress, rightOf: Toilet }
- assertVisible: { text: Eat, below: Toilet }
- assertVisible: { text: School, rightOf: Eat }
# The captions read First, Then, Then and Finally.
- takeScreenshot: screenshots/four-buttons

appId: app.sayso
---
# Maestro reads the accessibility tree, so this checks the labels that a screen
# reader announces. Swiping and double-tapping are in docs/device-checklist.md.
- runFlow: subflows/create-board.yaml
- assertVisible: Juice
- assertVisible: { text: Milk, rightOf: Juice }
- assertVisible: Exit

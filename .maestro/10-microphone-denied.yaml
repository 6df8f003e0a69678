appId: app.sayso
---
- launchApp:
    clearState: true
    permissions: { microphone: deny }
- tapOn: Buttons
- tapOn: New button
- inputText: Juice
- pressKey: Enter
- runFlow: { file: subflows/scroll-and-tap.yaml, env: { LABEL: Record } }
# Android asks again after a first refusal.
- tapOn: { text: Don.t allow, optional: true }
- assertVisible: Sayso can't use the microphone
- tapOn: Not now
- tapOn: Save
- assertVisible: Juice

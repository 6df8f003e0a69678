appId: app.sayso
---
- launchApp:
    clearState: true
    clearKeychain: true

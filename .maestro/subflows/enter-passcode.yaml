appId: app.sayso
---
- tapOn: ${PASSCODE[0]}
- tapOn: ${PASSCODE[1]}
- tapOn: ${PASSCODE[2]}
- tapOn: ${PASSCODE[3]}

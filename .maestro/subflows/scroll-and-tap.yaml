appId: app.sayso
---
- scrollUntilVisible:
    element: ${LABEL}
    centerElement: true
- tapOn: ${LABEL}

appId: app.sayso
tags: [listen]
---
- runFlow: subflows/create-board.yaml
# Listen for "Juice".
- tapOn: Juice
- assertVisible: Milk

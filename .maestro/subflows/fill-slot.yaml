appId: app.sayso
---
# Fills the first empty slot with a new button whose text is BUTTON_TEXT.
- tapOn:
    text: Empty slot
    index: 0
- tapOn: New button
- inputText: ${BUTTON_TEXT}
- tapOn: Save

import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../screenReader';

export const screenReader: ScreenReader = {
  subscribe(listener) {
    let needsInitialState = true;
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      isEnabled => {
        needsInitialState = false;
        listener(isEnabled);
      },
    );
    void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
      if (needsInitialState) {
        listener(isEnabled);
      }
    });
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
  announce: message => AccessibilityInfo.announceForAccessibility(message),
  moveFocus: element =>
    AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};

import { useEffect, useEffectEvent } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Unlike React Native's own mock, this calls `onDismiss` after closing, on iOS only, as the real one does. */
export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') {
      reportDismissal();
    }
  }, [visible]);
  return visible ? <View aria-modal>{children}</View> : null;
}

import { useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

interface FakeModalProps extends Pick<ModalProps, 'visible' | 'children'> {
  onShow(): void;
  onDismiss(): void;
}

/** Unlike React Native's own mock, this reports showing and, on iOS only, the dismissal of a shown modal. */
export function FakeModal({
  visible = false,
  onShow,
  onDismiss,
  children,
}: FakeModalProps) {
  const isShown = useRef(false);
  const reportChange = useEffectEvent(() => {
    if (visible) {
      onShow();
    } else if (isShown.current && Platform.OS === 'ios') {
      onDismiss();
    }
    isShown.current = visible;
  });
  useEffect(() => reportChange(), [visible]);
  return visible ? <View aria-modal>{children}</View> : null;
}

import { useCallback } from 'react';
import Toast from 'react-native-toast-message';
import { useServices } from './useServices';

export type ToastType = 'success' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 2500, error: 6000 };

/** Returns a function that shows a short notice and announces it. */
export function useToast() {
  const { screenReader } = useServices();
  return useCallback(
    (type: ToastType, message: string) => {
      Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
      screenReader.announce(message);
    },
    [screenReader],
  );
}

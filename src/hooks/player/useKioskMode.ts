import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '../useServices';

/** While `isActive`, the screen stays awake and Android's Back does nothing. */
export function useKioskMode(isActive: boolean): void {
  const { system } = useServices();
  useEffect(() => {
    if (!isActive) {
      return;
    }
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [system, isActive]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, [isActive]);
}

import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;

/** True on a phone in landscape, where height is scarce. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

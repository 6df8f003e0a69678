import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/tokens';

/** True on tablets and on phones in landscape, where screens use two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideWindowWidth;
}

import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/tokens';

/** True on tablets and on phones in landscape, where screens use two columns, unless large text needs the width. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= sizes.wideWindowWidth * Math.max(1, fontScale * 0.8);
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens';
import { useIsWide } from './useIsWide';

/** Returns the width between a screen's margins, known before the first layout. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return width - left - right - 2 * spacing.lg;
}

/** Returns the width of one of a screen's `Columns`. */
export function useColumnWidth(): number {
  const contentWidth = useContentWidth();
  return useIsWide() ? (contentWidth - spacing.md) / 2 : contentWidth;
}

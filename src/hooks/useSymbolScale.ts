import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/tokens';

/** Returns the factor by which symbol tiles grow on a tablet. */
export function useSymbolScale(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= sizes.wideWindowWidth ? 1.3 : 1;
}

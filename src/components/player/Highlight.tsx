import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RING_WIDTH } from './ButtonRing';

const FADE_MS = 120;
const START_OPACITY = 0.6;

interface HighlightProps {
  radius: number;
  color: string;
}

/** Visible from its first frame. Under Reduce Motion, Reanimated skips the fade. */
export function Highlight({ radius, color }: HighlightProps) {
  const opacity = useSharedValue(START_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_MS }));
  }, [opacity]);

  return (
    <Animated.View
      testID="highlight"
      style={[
        styles.ring,
        { borderRadius: radius, borderColor: color },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { flex: 1, borderWidth: RING_WIDTH },
});

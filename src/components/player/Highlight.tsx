import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { PlayerScheme } from '../../styles/playerTokens';
import { radii } from '../../styles/tokens';

export const RING_WIDTH = 8;
export const RING_LINING_WIDTH = 5;
const SETTLE_MS = 150;
const START_SCALE = 0.98;

interface HighlightProps {
  scheme: PlayerScheme;
  /** How far the ring reaches outside the button. */
  outset: number;
}

/** A bright ring lined with the ground colour, so that it shows around a button of any colour. */
export function Highlight({ scheme, outset }: HighlightProps) {
  const scale = useSharedValue(START_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => {
    // Reanimated skips to the end value under Reduce Motion.
    scale.set(withTiming(1, { duration: SETTLE_MS }));
  }, [scale]);

  const radius = radii.playerButton + outset;
  return (
    <Animated.View
      testID="highlight"
      style={[
        styles.ring,
        { inset: -outset, borderRadius: radius, borderColor: scheme.highlight },
        animatedStyle,
      ]}
    >
      <View
        style={[
          styles.lining,
          { borderRadius: radius - RING_WIDTH, borderColor: scheme.ground },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: RING_WIDTH },
  lining: { flex: 1, margin: -0.5, borderWidth: RING_LINING_WIDTH },
});

import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../domain/geometry';
import { radii } from '../../styles/tokens';
import { computeOutline } from './outline';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface HoldRingProps {
  size: Size;
  /** Without it, a square `size` gives a circle. */
  radius?: number;
  strokeWidth: number;
  durationMs: number;
  color: string;
  trackColor: string;
}

/** Fills once, from its mount. It shows the remaining time, so it also runs under Reduce Motion. */
export function HoldRing({
  size,
  radius = radii.pill,
  strokeWidth,
  durationMs,
  color,
  trackColor,
}: HoldRingProps) {
  const { path, length } = computeOutline(size, radius, strokeWidth);
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs]);

  const ring = { d: path, strokeWidth, fill: 'none' };
  return (
    <Svg testID="hold-ring" width={size.width} height={size.height}>
      <Path {...ring} stroke={trackColor} />
      <AnimatedPath
        {...ring}
        stroke={color}
        strokeDasharray={[length, length]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

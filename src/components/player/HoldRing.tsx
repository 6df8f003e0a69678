import { useEffect } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface HoldRingProps {
  diameter: number;
  durationMs: number;
  color: string;
  trackColor: string;
}

/** Fills once, from its mount. It shows the remaining time, so it also runs under Reduce Motion. */
export function HoldRing({
  diameter,
  durationMs,
  color,
  trackColor,
}: HoldRingProps) {
  const center = diameter / 2;
  const trackWidth = diameter * 0.14;
  const radius = center - trackWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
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

  const ring = { cx: center, cy: center, r: radius, fill: 'none' };
  return (
    <Svg testID="hold-ring" width={diameter} height={diameter}>
      <Circle {...ring} stroke={trackColor} strokeWidth={trackWidth} />
      <AnimatedCircle
        {...ring}
        stroke={color}
        strokeWidth={trackWidth * 0.65}
        strokeDasharray={[circumference, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

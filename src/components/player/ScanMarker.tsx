import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Size } from '../../domain/geometry';
import { playerColors, type PlayerScheme } from '../../styles/playerTokens';
import { radii } from '../../styles/tokens';
import { RING_LINING_WIDTH, RING_WIDTH } from './Highlight';

const DASH_PERIOD = 34;
const DASH_SHARE = 0.62;
const MAX_POINTER_SIZE = 40;

interface ScanMarkerProps {
  buttonSize: Size;
  scheme: PlayerScheme;
  /** How far the marker reaches outside the button. */
  outset: number;
}

/** A dashed ring with a pointer: it differs from the highlight in shape as well as in colour. */
export function ScanMarker({ buttonSize, scheme, outset }: ScanMarkerProps) {
  const width = buttonSize.width + 2 * outset;
  const height = buttonSize.height + 2 * outset;
  const getOutline = (strokeWidth: number) => ({
    x: strokeWidth / 2,
    y: strokeWidth / 2,
    width: width - strokeWidth,
    height: height - strokeWidth,
    rx: radii.playerButton + outset - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  });
  const ring = getOutline(RING_WIDTH);
  const perimeter =
    2 * (ring.width + ring.height) - (8 - 2 * Math.PI) * ring.rx;
  const period = perimeter / Math.round(perimeter / DASH_PERIOD);
  const pointer = Math.min(MAX_POINTER_SIZE, buttonSize.height * 0.16);

  return (
    <View testID="scan-marker" style={[styles.marker, { inset: -outset }]}>
      <Svg width={width} height={height}>
        <Rect
          {...getOutline(RING_WIDTH + RING_LINING_WIDTH)}
          stroke={scheme.ground}
        />
        <Rect
          {...ring}
          stroke={playerColors.marker}
          strokeDasharray={[period * DASH_SHARE, period * (1 - DASH_SHARE)]}
        />
        <Path
          d={`M${width / 2 - pointer} 0h${2 * pointer}l${-pointer} ${pointer + RING_WIDTH}z`}
          fill={playerColors.marker}
          stroke={scheme.ground}
          strokeWidth={RING_LINING_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});

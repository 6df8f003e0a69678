import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../domain/geometry';
import { playerColors } from '../../styles/playerTokens';
import { RING_WIDTH } from './ButtonRing';
import { computeOutline } from './outline';

const DASH_PERIOD = 34;
const DASH_SHARE = 0.62;
const POINTER_RATIO = 0.15;
const MAX_POINTER_SIZE = 40;

interface ScanMarkerProps {
  size: Size;
  radius: number;
  groundColor: string;
}

/** A dashed ring with a pointer: it differs from the highlight in shape as well as in colour. */
export function ScanMarker({ size, radius, groundColor }: ScanMarkerProps) {
  const { path, length } = computeOutline(size, radius, RING_WIDTH);
  const period = length / Math.round(length / DASH_PERIOD);
  const pointer = Math.min(MAX_POINTER_SIZE, size.height * POINTER_RATIO);

  return (
    <Svg testID="scan-marker" width={size.width} height={size.height}>
      <Path
        d={path}
        fill="none"
        stroke={playerColors.marker}
        strokeWidth={RING_WIDTH}
        strokeDasharray={[period * DASH_SHARE, period * (1 - DASH_SHARE)]}
      />
      <Path
        d={`M${size.width / 2 - pointer} 0h${2 * pointer}l${-pointer} ${pointer + RING_WIDTH}z`}
        fill={playerColors.marker}
        stroke={groundColor}
        strokeWidth={RING_WIDTH / 2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

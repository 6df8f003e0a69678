import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../domain/geometry';
import { radii } from '../../styles/tokens';

export const RING_WIDTH = 8;
const LINING_WIDTH = 4;

interface ButtonRingProps {
  buttonSize: Size;
  /** How far the ring reaches outside the button. */
  outset: number;
  groundColor: string;
  /** Draws the ring's bright tone. */
  renderRing(shape: { size: Size; radius: number }): ReactNode;
}

/** Places a ring on a band of the ground colour, so that it shows around a button of any colour. */
export function ButtonRing({
  buttonSize,
  outset,
  groundColor,
  renderRing,
}: ButtonRingProps) {
  const size = {
    width: buttonSize.width + 2 * outset,
    height: buttonSize.height + 2 * outset,
  };
  const radius = radii.playerButton + outset;
  return (
    <View style={[styles.layer, { inset: -outset }]}>
      <View
        style={[
          styles.band,
          { borderRadius: radius, borderColor: groundColor },
        ]}
      />
      <View style={StyleSheet.absoluteFill}>
        {renderRing({ size, radius })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  band: { flex: 1, borderWidth: RING_WIDTH + LINING_WIDTH },
});

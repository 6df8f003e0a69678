import { StyleSheet, View } from 'react-native';
import type { PlayerScheme } from '../../styles/playerTokens';
import { spacing } from '../../styles/tokens';

/** A scheme's highlight on its ground. */
export function SchemeSample({ scheme }: { scheme: PlayerScheme }) {
  return (
    <View style={[styles.ground, { backgroundColor: scheme.ground }]}>
      <View style={[styles.ring, { borderColor: scheme.highlight }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { width: 44, height: 32, padding: spacing.xs, borderRadius: 10 },
  ring: { flex: 1, borderWidth: 4, borderRadius: 7 },
});

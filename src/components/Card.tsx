import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardElevation, colors, radii, spacing } from '../styles/tokens';

export const CARD_PADDING = spacing.md;

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: CARD_PADDING,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...cardElevation,
  },
});

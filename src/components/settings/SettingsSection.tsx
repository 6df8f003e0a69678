import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface SettingsSectionProps {
  title?: string;
  footnote?: string;
  /** Rows; a separator is drawn between them. */
  children: ReactNode;
}

export function SettingsSection({
  title,
  footnote,
  children,
}: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText
          variant="caption"
          role="heading"
          color={colors.secondaryText}
          style={styles.note}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <View key={rowIndex} style={rowIndex > 0 && styles.separatedRow}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText
          variant="hint"
          color={colors.secondaryText}
          style={styles.note}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.sm },
  card: { paddingVertical: 0, gap: 0 },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.neutralFill },
});

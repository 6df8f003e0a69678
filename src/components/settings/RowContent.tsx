import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../../styles/tokens';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

export interface RowHeading {
  icon: IconName;
  tone?: Tone;
  label: string;
  hint?: string;
}

interface RowContentProps extends RowHeading {
  /** Beside the label, or under it when there is no room. */
  detail?: ReactNode;
  /** Always at the end of the row. */
  accessory?: ReactNode;
}

/** The badge, label and hint that every settings row has. */
export function RowContent({
  icon,
  tone,
  label,
  hint,
  detail,
  accessory,
}: RowContentProps) {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="label">{label}</AppText>
          {hint !== undefined && (
            <AppText variant="hint" color={colors.secondaryText}>
              {hint}
            </AppText>
          )}
        </View>
        {detail}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: {
    flexGrow: 1,
    minWidth: 84,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
});

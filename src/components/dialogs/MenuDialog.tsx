import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { colors, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import type { RowHeading } from '../settings/RowContent';
import { SettingsRow } from '../settings/SettingsRow';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

export interface MenuItem extends RowHeading {
  onSelect(): unknown;
}

export interface MenuOptions {
  title: string;
  message?: string;
  items: MenuItem[];
}

interface MenuDialogProps extends MenuOptions {
  onClose(item?: MenuItem): void;
}

const MAX_SINGLE_COLUMN_COUNT = 3;

export function MenuDialog({
  title,
  message,
  items,
  onClose,
}: MenuDialogProps) {
  const hasTwoColumns = useIsWide() && items.length > MAX_SINGLE_COLUMN_COUNT;
  return (
    <Dialog
      title={title}
      actions={<DialogActions onCancel={() => onClose()} />}
    >
      {message !== undefined && (
        <AppText color={colors.secondaryText}>{message}</AppText>
      )}
      <View style={hasTwoColumns && styles.grid}>
        {items.map(item => (
          <View key={item.label} style={hasTwoColumns && styles.cell}>
            <SettingsRow
              icon={item.icon}
              tone={item.tone}
              label={item.label}
              hint={item.hint}
              hasChevron={false}
              onPress={() => onClose(item)}
            />
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', paddingRight: spacing.sm },
});

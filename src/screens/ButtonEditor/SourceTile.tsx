import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Control } from '../../components/Control';
import { colors, radii, spacing } from '../../styles/tokens';

interface SourceTileProps {
  icon: IconName;
  label: string;
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function SourceTile({
  icon,
  label,
  isBusy,
  isDisabled,
  onPress,
}: SourceTileProps) {
  return (
    <Control
      label={label}
      disabled={isDisabled}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primaryText} aria-hidden />
      ) : (
        <Icon name={icon} />
      )}
      <AppText variant="chip" color={colors.primaryText}>
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
});

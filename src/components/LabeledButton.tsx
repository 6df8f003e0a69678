import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { cardElevation, colors, radii, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Control } from './Control';

/** In a narrower window, buttons drop their icons so that two fit side by side. */
const MIN_ICON_WINDOW_WIDTH = 360;

const VARIANTS = {
  primary: { foreground: colors.onPrimary, background: colors.primary },
  /** On the pale ground. */
  secondary: { foreground: colors.primaryText, background: colors.card },
  /** On a card or in a dialog. */
  tonal: { foreground: colors.primaryText, background: colors.primaryTint },
  danger: { foreground: colors.onPrimary, background: colors.danger },
  plain: { foreground: colors.primaryText, background: colors.transparent },
};

interface LabeledButtonProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons show the same one. */
  spokenLabel?: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LabeledButton({
  label,
  spokenLabel = label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
}: LabeledButtonProps) {
  const { foreground, background } = VARIANTS[variant];
  const isCompact = useWindowDimensions().width < MIN_ICON_WINDOW_WIDTH;
  return (
    <Control
      label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: background },
        variant === 'secondary' && cardElevation,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={foreground} aria-hidden />
      ) : (
        icon && !isCompact && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText
        variant="action"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.primaryTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compactButton: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});

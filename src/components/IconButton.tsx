import { StyleSheet } from 'react-native';
import { cardElevation, colors, radii } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Control } from './Control';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  /** `raised` is for the pale ground, the others for a card. */
  variant?: 'raised' | 'filled' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'raised',
  isDisabled,
}: IconButtonProps) {
  return (
    <Control
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        variant === 'raised' && styles.raised,
        variant === 'filled' && styles.filled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Control>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  raised: { backgroundColor: colors.card, ...cardElevation },
  filled: { backgroundColor: colors.neutralFill },
});

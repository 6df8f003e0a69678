import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { Control } from '../Control';

interface OptionTileProps {
  label: string;
  onPress(): void;
  /** Given when the tile is one of a group's exclusive options. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OptionTile({
  label,
  onPress,
  isSelected,
  style,
  children,
}: OptionTileProps) {
  return (
    <Control
      label={label}
      onPress={onPress}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    >
      {children}
    </Control>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedTile: {
    padding: 0,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});

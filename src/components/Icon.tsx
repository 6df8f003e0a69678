import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../styles/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph; the control around it carries the label. */
export function Icon({
  name,
  size = 24,
  color = colors.primaryText,
}: IconProps) {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}

import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/tokens';
import { Control } from '../Control';
import { RowContent, type RowHeading } from './RowContent';

interface SwitchRowProps extends RowHeading {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one large target and one accessibility element. */
export function SwitchRow({ isOn, onChange, ...heading }: SwitchRowProps) {
  return (
    <Control
      role="switch"
      label={heading.label}
      accessibilityHint={heading.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        {...heading}
        accessory={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Control>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});

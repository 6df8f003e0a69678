import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Control } from './Control';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {/* Unpadded, because Yoga ignores padding when it wraps by percent widths. */}
      <View style={styles.segments}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? colors.onPrimary : colors.secondaryText;
          return (
            <Control
              key={option.label}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                { minWidth: `${99 / options.length}%` },
                isSelected && styles.selectedSegment,
              ]}
            >
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <AppText
                variant="label"
                color={color}
                isCentered
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Control>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

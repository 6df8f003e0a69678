import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/clamp';
import type { NumberRange } from '../../domain/settings';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { RowContent, type RowHeading } from './RowContent';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderRowProps extends RowHeading {
  value: number;
  range: NumberRange;
  step: number;
  formatValue(value: number): string;
  /** Called when a drag ends, and for each step made with a screen reader. */
  onChange(value: number): void;
}

export function SliderRow({
  value,
  range,
  step,
  formatValue,
  onChange,
  ...heading
}: SliderRowProps) {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? value);
  const countSteps = (to: number) => Math.round((to - range.min) / step);

  function commitValue(requestedValue: number) {
    // The native sliders report single-precision values such as 0.699999988.
    const roundedValue = Math.round(requestedValue * 100) / 100;
    const nextValue = clamp(roundedValue, range.min, range.max);
    setDraggedValue(null);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <RowContent
      {...heading}
      detail={
        // The native slider takes no label or value text, so this view is the accessibility element.
        <View
          accessible
          role="slider"
          aria-label={heading.label}
          aria-valuetext={valueText}
          aria-valuemin={0}
          aria-valuemax={countSteps(range.max)}
          aria-valuenow={countSteps(value)}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            commitValue(value + (actionName === 'increment' ? step : -step))
          }
          style={styles.control}
        >
          <AppText
            variant="hint"
            color={colors.secondaryText}
            style={styles.value}
          >
            {valueText}
          </AppText>
          <View aria-hidden style={styles.track}>
            <Slider
              testID={`slider-${heading.label}`}
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              step={step}
              tapToSeek
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.track}
              thumbTintColor={colors.primary}
              onValueChange={setDraggedValue}
              onSlidingComplete={commitValue}
              style={styles.slider}
            />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexBasis: 165,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { minWidth: 28 },
  track: { flex: 1 },
  slider: { width: '100%', height: sizes.target },
});

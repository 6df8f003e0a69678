import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberRange } from '../../domain/settings';
import { colors, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { RowContent, type RowHeading } from './RowContent';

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
  const isDragging = useRef(false);
  const valueText = formatValue(draggedValue ?? value);

  function commitValue(sliderValue: number) {
    // The native sliders report single-precision values such as 0.699999988.
    const roundedValue = Math.round(sliderValue * 100) / 100;
    if (roundedValue !== value) {
      onChange(roundedValue);
    }
  }

  return (
    <RowContent
      {...heading}
      detail={
        <View style={styles.control}>
          <AppText
            variant="hint"
            color={colors.secondaryText}
            style={styles.value}
          >
            {valueText}
          </AppText>
          <View style={styles.track}>
            <Slider
              aria-label={heading.label}
              aria-valuemin={range.min}
              aria-valuemax={range.max}
              aria-valuenow={value}
              aria-valuetext={valueText}
              value={value}
              minimumValue={range.min}
              maximumValue={range.max}
              step={step}
              tapToSeek
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.track}
              thumbTintColor={colors.primary}
              onSlidingStart={() => {
                isDragging.current = true;
              }}
              onValueChange={sliderValue =>
                isDragging.current
                  ? setDraggedValue(sliderValue)
                  : commitValue(sliderValue)
              }
              onSlidingComplete={sliderValue => {
                isDragging.current = false;
                setDraggedValue(null);
                commitValue(sliderValue);
              }}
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

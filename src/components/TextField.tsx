import { type ComponentRef, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { countCodePoints, truncateText } from '../domain/text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  colors,
  fonts,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../styles/tokens';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  /** Leaves the label to the screen reader, where the placeholder or context shows it. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText(text: string): void;
  /** Limits the text and shows a counter while the field has focus. */
  maxCodePoints?: number;
  hint?: string;
  error?: string | null;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  value,
  onChangeText,
  maxCodePoints = Infinity,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="caption" color={colors.secondaryText} aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.inputBorder}
          returnKeyType="done"
          disableFullscreenUI
          {...inputProps}
          value={value}
          onChangeText={text => onChangeText(truncateText(text, maxCodePoints))}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {isFocused && maxCodePoints !== Infinity && (
          <AppText
            variant="hint"
            color={colors.secondaryText}
            style={styles.counter}
            aria-hidden
          >
            {countCodePoints(value)}/{maxCodePoints}
          </AppText>
        )}
      </View>
      {note !== undefined && (
        <AppText
          variant="hint"
          color={error ? colors.danger : colors.secondaryText}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 18,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 72,
    paddingTop: spacing.md,
    verticalAlign: 'top',
  },
  counter: { paddingRight: spacing.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/tokens';

interface DialogBackdropProps {
  onEscape(): void;
  children: ReactNode;
}

/** Dims the screen and centres a dialog clear of the safe areas and the keyboard. */
export function DialogBackdrop({ onEscape, children }: DialogBackdropProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        testID="dialog-area"
        accessibilityViewIsModal
        onAccessibilityEscape={onEscape}
        style={[
          styles.area,
          {
            marginTop: insets.top,
            marginRight: insets.right,
            marginBottom: insets.bottom,
            marginLeft: insets.left,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useIsShort } from '../hooks/useIsShort';
import { useIsWide } from '../hooks/useIsWide';
import { spacing } from '../styles/tokens';

/** Room under the focused field for the actions that follow the keyboard, and for a row of suggestions. */
const FOOTER_CLEARANCE = 100;
const SUGGESTION_CLEARANCE = 76;

/** The scrolling body of a `Screen`, with its margins. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const isShort = useIsShort();
  return (
    <KeyboardAwareScrollView
      bottomOffset={
        isShort
          ? spacing.sm
          : SUGGESTION_CLEARANCE + (isWide ? 0 : FOOTER_CLEARANCE)
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});

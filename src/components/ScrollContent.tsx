import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useIsWide } from '../hooks/useIsWide';
import { spacing } from '../styles/tokens';

/** Keeps the focused field above the actions that follow the keyboard. */
const FOOTER_CLEARANCE = 120;

/** The scrolling body of a `Screen`, with its margins. */
export function ScrollContent({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <KeyboardAwareScrollView
      bottomOffset={isWide ? spacing.lg : FOOTER_CLEARANCE}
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

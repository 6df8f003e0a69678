import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

interface OptionRowProps {
  label: string;
  role: ViewProps['role'];
  children: ReactNode;
}

/** A row of `OptionTile`s that scrolls sideways and leaves the keyboard open. */
export function OptionRow({ label, role, children }: OptionRowProps) {
  return (
    <ScrollView
      horizontal
      testID="option-strip"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role={role} aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: 6 },
});

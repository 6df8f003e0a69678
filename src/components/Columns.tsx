import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { spacing } from '../styles/tokens';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two equal columns in a wide window, otherwise one above the other. */
export function Columns({ first, second }: ColumnsProps) {
  const isWide = useIsWide();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

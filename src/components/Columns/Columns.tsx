import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../styles/tokens';

interface ColumnsProps {
  children: ReactNode;
  /** At the default text size. Narrower columns are stacked instead. */
  minColumnWidth?: number;
}

/** Lays out fields or buttons side by side, in equal widths. */
export function Columns({ children, minColumnWidth = 128 }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    { flexBasis: minColumnWidth * fontScale },
  ];
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={columnStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});

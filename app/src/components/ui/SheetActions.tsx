import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Column } from './Stack';

/** The buttons at the end of a sheet, the main one first: stacked on phones, else in a row. */
export function SheetActions({ children }: PropsWithChildren): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Column gap="sm" style={!isCompact && styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isCompact && styles.cell}>{child}</View>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  // Two buttons have equal widths, unless a label is too long for half of the row.
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});

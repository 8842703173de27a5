import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Equal columns. Every child takes a cell, so leave out the ones that would render nothing. */
export function Grid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});

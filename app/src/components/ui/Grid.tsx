import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../theme/useLayout';

/** Equal columns. Every child takes a cell, so leave out the ones that would render nothing. */
export function Grid({
  columnCount,
  children,
}: PropsWithChildren<{ columnCount: number }>): ReactNode {
  const padding = useLayout().cardGap / 2;
  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {Children.map(
        children,
        (child) =>
          child && <View style={{ padding, width: `${100 / columnCount}%` }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

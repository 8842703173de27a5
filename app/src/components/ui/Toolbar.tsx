import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Column } from './Stack';

/** A screen's switches and search field: stacked on phones, else in a row. */
export function Toolbar({ children }: PropsWithChildren): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Column style={!isCompact && styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={!isCompact && styles.cell}>{child}</View>,
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, maxWidth: sizes.toolbarControl },
});

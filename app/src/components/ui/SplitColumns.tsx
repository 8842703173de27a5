import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Column } from './Stack';

/** Puts its children side by side, in equal columns, on wide screens, and stacks them on phones. */
export function SplitColumns({ children }: PropsWithChildren): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Column gap={isCompact ? 'md' : 'xl'} style={!isCompact && styles.row}>
      {Children.map(children, (child) => child && <Column fills={!isCompact}>{child}</Column>)}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });

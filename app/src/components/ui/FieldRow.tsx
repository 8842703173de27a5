import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../theme/useFontScale';
import { Column, Row } from './Stack';

/** Fits a label and a time, at the default text size. */
const DEFAULT_MIN_WIDTH = 72;

/** `FieldCell`s side by side. Those that do not fit wrap to the next line. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="sm" align="stretch" wraps>
      {children}
    </Row>
  );
}

/** `minWidth` applies at the default text size, and grows with it. */
export function FieldCell({
  minWidth = DEFAULT_MIN_WIDTH,
  children,
}: PropsWithChildren<{ minWidth?: number }>): ReactNode {
  const fontScale = useFontScale();
  return (
    <Column gap="sm" style={[styles.cell, { flexBasis: minWidth * fontScale }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });

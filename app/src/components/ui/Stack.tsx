import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type Spacing } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fills,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && styles.fills, style]} {...props} />;
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1 },
});

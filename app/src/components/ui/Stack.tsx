import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { mapToStyles } from '../../theme/define-styles';
import { spacing, type Spacing } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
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
  const layout = [gapStyles[gap], align && alignStyles[align], justify && justifyStyles[justify]];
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

const gapStyles = StyleSheet.create(mapToStyles(spacing, (gap) => ({ gap })));

const alignStyles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  'flex-start': { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'flex-start': { justifyContent: 'flex-start' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  fills: { flex: 1 },
});

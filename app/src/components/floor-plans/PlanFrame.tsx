import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanFrameProps } from './plan-frame-props';

/** Clips a magnified plan. */
export function PlanFrame({ children }: PlanFrameProps): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

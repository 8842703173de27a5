import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Card } from '../ui/Card';

/** The height of what the screen shows above and below the frame. */
const RESERVED_HEIGHT = { compact: 294, wide: 208 };
const MIN_HEIGHT = 280;

/** A card that fills the window's height, or less if that gives it `aspectRatio`. */
export function ViewerFrame({
  aspectRatio,
  children,
}: PropsWithChildren<{ aspectRatio?: number }>): ReactNode {
  const { isCompact, contentWidth } = useLayout();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT[isCompact ? 'compact' : 'wide'];
  const maxHeight = Math.max(freeHeight, MIN_HEIGHT);
  const height = aspectRatio ? Math.min(contentWidth / aspectRatio, maxHeight) : maxHeight;
  return <Card style={[styles.frame, { height }]}>{children}</Card>;
}

const styles = StyleSheet.create({ frame: { padding: 0, overflow: 'hidden' } });

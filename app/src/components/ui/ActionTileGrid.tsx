import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Grid } from './Grid';

/** The width at which four one-word labels fit side by side, at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 328;

/** Four `ActionTile`s in a row, or two by two on a narrow screen and with large text. */
export function ActionTileGrid({ children }: PropsWithChildren): ReactNode {
  const { contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const columnCount = contentWidth / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2;
  return <Grid columnCount={columnCount}>{children}</Grid>;
}

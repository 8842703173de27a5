import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useFontScale } from '../../theme/useFontScale';
import { useLayout } from '../../theme/useLayout';
import { Grid } from './Grid';

/** The width at which four one-word labels fit side by side, at the default text size. */
const MIN_FOUR_COLUMN_WIDTH = 328;

/** Four `ActionTile`s in a row, or two by two where the width or the text size requires it. */
export function ActionTileGrid({ children }: PropsWithChildren): ReactNode {
  const fontScale = useFontScale();
  const [width, setWidth] = useState(useLayout().contentWidth);

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // In a browser, a screen that is covered by another has no size.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View onLayout={updateWidth}>
      <Grid columnCount={width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2}>{children}</Grid>
    </View>
  );
}

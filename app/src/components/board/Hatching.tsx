import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

/** Fills its parent with diagonal stripes. */
export function Hatching(): ReactNode {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={16} height={16} patternUnits="userSpaceOnUse">
          <Path d="M0 16L16 0H8L0 8ZM16 16V8L8 16Z" fill={colors.hairline} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}

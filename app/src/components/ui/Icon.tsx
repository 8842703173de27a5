import type { ReactNode } from 'react';
import type { ColorName } from '../../theme/colors';
import { Ionicons } from '../../theme/icon-set';
import { sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control or text carries the meaning. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** Marks a card or row that opens something. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" color="secondary" />;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'accent', isLarge }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[`${tone}Wash`] }]}
    >
      <Icon name={icon} color={tone} size={isLarge ? sizes.iconHero : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.tileLarge, height: sizes.tileLarge, borderRadius: radii.sheet },
});

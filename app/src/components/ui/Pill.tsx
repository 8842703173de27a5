import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  isStruckThrough?: boolean;
}

export function Pill({ label, tone = 'neutral', isStruckThrough }: PillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Wash`] }]}>
      <Text
        variant="captionStrong"
        color={tone}
        isCentered
        style={isStruckThrough && styles.struckThrough}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  struckThrough: { textDecorationLine: 'line-through' },
});

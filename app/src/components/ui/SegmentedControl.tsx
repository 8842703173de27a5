import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useFontScale() > 1;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !hasLargeText && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'accent' : 'secondary'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, shadows }) => ({
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    borderRadius: radii.control,
    backgroundColor: colors.segmentTrack,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: spacing.xs, borderRadius: radii.control },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.inner,
  },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: shadows.raised },
}));

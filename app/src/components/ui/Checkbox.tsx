import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** The label is then given to screen readers only. */
  hidesLabel?: boolean;
}

export function Checkbox({ label, isChecked, onChange, hidesLabel }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, hidesLabel && styles.centered]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="checkmark" color="onAccent" size={sizes.iconSmall} />}
      </View>
      {!hidesLabel && <Text>{label}</Text>}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.small,
  },
  centered: { justifyContent: 'center' },
  box: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondary,
    borderRadius: radii.small,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

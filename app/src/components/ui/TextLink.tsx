import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LinkAction {
  label: string;
  onPress(): void;
}

interface TextLinkProps extends LinkAction {
  tone?: Tone;
  isUnderlined?: boolean;
}

export function TextLink({
  label,
  onPress,
  tone = 'accent',
  isUnderlined,
}: TextLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" color={tone} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target without making the line taller.
  link: { justifyContent: 'center', marginVertical: -spacing.md, borderRadius: radii.small },
  underlined: { textDecorationLine: 'underline' },
});

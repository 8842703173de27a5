import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';
import { Touchable } from './Touchable';

interface CardHeaderButtonProps extends ItemSummaryProps {
  onPress(): void;
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** The pressable summary of a card that cannot be a button itself, because it has other controls. */
export function CardHeaderButton({
  onPress,
  accessibilityLabel,
  disabled,
  ...summary
}: CardHeaderButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <ItemSummary {...summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the card's padding.
  button: { margin: -spacing.md, padding: spacing.md, borderRadius: radii.card },
});

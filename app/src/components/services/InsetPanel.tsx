import type { PropsWithChildren, ReactNode } from 'react';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A titled block inside a card. */
export function InsetPanel({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.panel}>
      <Text variant="overline">{title}</Text>
      {children}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.inset },
}));

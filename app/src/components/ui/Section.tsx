import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextLink, type LinkAction } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: LinkAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="overline" headingLevel={2}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <Column gap="sm">
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  /** What to do next. */
  message: string;
}

/** `children` are the buttons. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap="xs" style={styles.text}>
        <Text variant="figure" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function NoSearchResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
  text: { width: '100%', maxWidth: sizes.cardScreen },
});

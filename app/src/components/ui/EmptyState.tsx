import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile, type IconTileProps } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

type EmptyStateAction = Pick<ButtonProps, 'label' | 'icon' | 'isBusy' | 'onPress'>;

interface EmptyStateProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  title: string;
  /** What to do next. */
  message: string;
  action?: EmptyStateAction | false;
  secondaryAction?: EmptyStateAction;
  /** Without a card of its own. */
  isPlain?: boolean;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  isPlain,
}: EmptyStateProps): ReactNode {
  const { isCompact } = useLayout();
  const Frame = isPlain ? View : Card;
  return (
    <Frame style={[styles.frame, !isCompact && styles.wideFrame]}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap="xs" style={styles.content}>
        <Text variant="figure" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </Column>
      {action && (
        <Row gap="sm" justify="center" wraps style={styles.content}>
          <Button {...action} isSmall />
          {secondaryAction && <Button {...secondaryAction} isSmall variant="outline" />}
        </Row>
      )}
    </Frame>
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
  frame: { alignItems: 'center', gap: spacing.lg, padding: spacing.xxl },
  wideFrame: { paddingVertical: 2 * spacing.xxl },
  content: { width: '100%', maxWidth: sizes.emptyState },
});

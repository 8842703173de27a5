import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePageTitle } from '../../hooks/usePageTitle';
import { goBack, type StaticScreenName } from '../../services/navigation';
import { sizes } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface ScreenHeaderProps {
  title: string;
  /** The browser tab's title, if it differs from `title`. */
  pageTitle?: string;
  subtitle?: string;
  aboveTitle?: ReactNode;
  /** Adds a Back button, which leads here when there is no earlier screen. */
  parent?: StaticScreenName;
  actions?: ReactNode;
  /** Says what works on this screen without a connection. */
  offlineMessage?: string;
}

export function ScreenHeader({
  title,
  pageTitle,
  subtitle,
  aboveTitle,
  parent,
  actions,
  offlineMessage,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  usePageTitle(pageTitle ?? title);

  return (
    <Column>
      <Row style={styles.titleRow}>
        {parent && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(parent)} />
        )}
        <Column gap="none" fills>
          {aboveTitle}
          <Text
            variant={parent && isCompact ? 'heading' : 'title'}
            headingLevel={1}
            numberOfLines={2}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="detail" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions && <Row gap="sm">{actions}</Row>}
      </Row>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" text={offlineMessage ?? t('common.offlineBanner')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ titleRow: { minHeight: sizes.touchTarget } });

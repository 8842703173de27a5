import { useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePageTitle } from '../../hooks/usePageTitle';
import { goBack, type StaticScreenName } from '../../services/navigation';
import { sizes, spacing } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { MainActionButton, type HeaderAction } from './HeaderActions';
import { OfflineBanner } from './OfflineBanner';

/** At the default text size. Actions that would leave the title less move below it. */
const MIN_TITLE_WIDTH = 100;
/** At the default text size. */
const MAX_SUBTITLE_LINE_COUNT = 2;
/** On a phone, a longer title is set smaller so that it stays on one line. */
const MAX_LARGE_TITLE_LENGTH = 18;

/** The screens that the visible sidebar or rail links to. They need no Back button. */
export const SidebarScreensContext = createContext<readonly string[]>([]);

export interface ScreenHeaderProps {
  title: string;
  /** The browser tab's title, if it differs from `title`. */
  pageTitle?: string;
  subtitle?: string;
  aboveTitle?: ReactNode;
  /** Adds a Back button, which leads here when there is no earlier screen. */
  parent?: StaticScreenName;
  actions?: ReactNode;
  /** Follows `actions`. */
  mainAction?: HeaderAction;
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
  mainAction,
  offlineMessage,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const fontScale = useFontScale();
  const isInSidebar = use(SidebarScreensContext).includes(useRoute().name);
  const hasSmallTitle =
    isCompact && (parent !== undefined || title.length > MAX_LARGE_TITLE_LENGTH);
  usePageTitle(pageTitle ?? title);

  return (
    <Column style={isCompact ? styles.header : styles.wideHeader}>
      <Row wraps style={styles.titleRow}>
        {parent && !isInSidebar && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => goBack(parent)} />
        )}
        <Column gap="none" style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          {aboveTitle}
          <Text variant={hasSmallTitle ? 'heading' : 'title'} headingLevel={1} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="detail" numberOfLines={Math.round(MAX_SUBTITLE_LINE_COUNT * fontScale)}>
              {subtitle}
            </Text>
          )}
        </Column>
        {(actions || mainAction) && (
          <Row gap="sm">
            {actions}
            {mainAction && <MainActionButton {...mainAction} />}
          </Row>
        )}
      </Row>
      <OfflineBanner text={offlineMessage ?? t('common.offlineBanner')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  wideHeader: { paddingBottom: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  titleRow: { minHeight: sizes.touchTarget },
});

import { getErasureTime } from '@lintel/core/rules/deletion-rules';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DeletionTimeline } from '../../components/deletion/DeletionTimeline';
import { PendingDeletionActions } from '../../components/deletion/PendingDeletionActions';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { StandaloneScreen } from '../../components/layout/StandaloneScreen';
import { IconTile } from '../../components/ui/IconTile';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useNow } from '../../hooks/useNow';
import { usePageTitle } from '../../hooks/usePageTitle';
import { useUser } from '../../stores/session';
import { spacing } from '../../theme/metrics';

function formatCountdown(remainingMs: number): string {
  if (remainingMs <= 0) return t('deletion.erasing.title');
  return remainingMs < millisecondsInDay
    ? t('deletion.pending.hours', { count: Math.ceil(remainingMs / millisecondsInHour) })
    : t('deletion.pending.days', { count: Math.round(remainingMs / millisecondsInDay) });
}

/** The only screen of an account that awaits erasure. */
export function PendingDeletionScreen(): ReactNode {
  const { deletionRequestedAt } = useUser();
  const now = useNow();
  usePageTitle(t('deletion.requested.title'));
  if (!deletionRequestedAt) return null;

  const requestedAt = new Date(deletionRequestedAt);
  const eraseAt = getErasureTime(requestedAt);
  const remainingMs = eraseAt.getTime() - now.getTime();
  return (
    <StandaloneScreen>
      <Column gap="lg" align="center" style={styles.header}>
        <IconTile icon="hourglass-outline" tone="warning" isLarge />
        <Column gap="sm">
          <Text variant="title" headingLevel={1} isCentered>
            {formatCountdown(remainingMs)}
          </Text>
          <Text color="secondary" isCentered>
            {t(remainingMs > 0 ? 'deletion.pending.subtitle' : 'deletion.erasing.subtitle')}
          </Text>
        </Column>
      </Column>
      <OfflineBanner text={t('common.offline')} />
      <DeletionTimeline requestedAt={requestedAt} eraseAt={eraseAt} isErasing={remainingMs <= 0} />
      <PendingDeletionActions />
    </StandaloneScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 2 * spacing.xxl, paddingBottom: spacing.md },
});

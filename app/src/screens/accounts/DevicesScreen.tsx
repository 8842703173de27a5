import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { SessionList } from '../../components/profile/SessionList';
import { useSessions } from '../../services/account-security';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const sessionsQuery = useSessions();
  return (
    <Screen title={t('devices.title')} parent="More">
      <QueryContent query={sessionsQuery} skeletonRowCount={2}>
        {(sessions) => <SessionList sessions={sessions} />}
      </QueryContent>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpRequestDetail } from '../../components/help/HelpRequestDetail';
import { HelpStatusPill } from '../../components/help/HelpStatusPill';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { useHelpRequest, useMyHelpRequests } from '../../services/help';
import { replaceScreen, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { isMissingRecordError } from '../../utils/errors';

export function HelpRequestScreen({ route }: ScreenProps<'HelpRequest'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { requestId } = route.params;
  const query = useHelpRequest(building, requestId);
  // The list's copy shows at once, and offline too.
  const listedRequest = useMyHelpRequests(building.id).data?.find(({ id }) => id === requestId);
  const data = query.data ?? listedRequest;
  const isMissing = isMissingRecordError(query.error);

  return (
    <Screen
      title={t('help.detail.title')}
      subtitle={data && t(`help.categories.${data.category}`)}
      parent={building.role === 'manager' && !listedRequest ? 'HelpQueue' : 'HelpRequests'}
      actions={data && <HelpStatusPill status={data.status} />}
    >
      {isMissing ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('help.detail.missing.title')}
          message={t('help.detail.missing.message')}
          action={{ label: t('help.title'), onPress: () => replaceScreen('HelpRequests') }}
        />
      ) : (
        <QueryContent query={{ ...query, data }}>
          {(request) => <HelpRequestDetail key={request.id} request={request} isFullWidth />}
        </QueryContent>
      )}
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { ServiceIcon } from '../../components/services/ServiceIcon';
import { ServiceRequestCard } from '../../components/services/ServiceRequestCard';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { subjectIcons } from '../../components/ui/subject-icons';
import { useAction } from '../../hooks/useAction';
import { navigateTo } from '../../services/navigation';
import { cancelServiceRequest, useMyServiceRequests } from '../../services/service-requests';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { useCardColumnCount } from '../../theme/useCardColumnCount';

export function MyServiceRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useMyServiceRequests(building.id);
  const columnCount = useCardColumnCount();
  const [selectedRequestId, setSelectedRequestId] = useState<string>();
  const closeSheet = (): void => setSelectedRequestId(undefined);
  const cancellation = useAction(async (requestId: string) => {
    await cancelServiceRequest({ buildingId: building.id, requestId });
    showToast(t('serviceRequests.cancel.done'));
    closeSheet();
  });

  return (
    <>
      <ListScreen
        title={t('serviceRequests.mine.title')}
        subtitle={building.name}
        parent="Services"
        query={query}
        items={query.data}
        getKey={(request) => request.id}
        cardColumnCount={columnCount}
        renderCard={(request) => (
          <ServiceRequestCard
            request={request}
            leading={<ServiceIcon kind={request.serviceKind} />}
            title={request.serviceName}
          >
            <Button
              isSmall
              variant="dangerOutline"
              label={t('serviceRequests.cancel.label')}
              onPress={() => setSelectedRequestId(request.id)}
            />
          </ServiceRequestCard>
        )}
        emptyState={
          <EmptyState
            {...subjectIcons.serviceRequests}
            title={t('serviceRequests.mine.empty.title')}
            message={t('serviceRequests.mine.empty.message')}
            action={{
              label: t('serviceRequests.mine.emptyAction'),
              onPress: () => navigateTo('Services'),
            }}
          />
        }
      />
      {selectedRequestId !== undefined && (
        <ConfirmSheet
          title={t('serviceRequests.cancel.title')}
          message={t('serviceRequests.cancel.message')}
          confirmLabel={t('serviceRequests.cancel.label')}
          cancelLabel={t('serviceRequests.cancel.keep')}
          isBusy={cancellation.isPending}
          onConfirm={() => cancellation.run(selectedRequestId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

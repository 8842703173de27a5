import { SERVICE_REQUEST_STATUSES } from '@lintel/core/contract/service-requests';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { ListScreen } from '../../components/layout/ListScreen';
import {
  CloseRequestSheet,
  type RequestDecision,
} from '../../components/services/CloseRequestSheet';
import { ServiceRequestCard } from '../../components/services/ServiceRequestCard';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { subjectIcons } from '../../components/ui/subject-icons';
import type { ScreenProps } from '../../services/navigation';
import { useServiceQueue } from '../../services/service-requests';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';

export function ServiceQueueScreen({ route, navigation }: ScreenProps<'ServiceQueue'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const status = SERVICE_REQUEST_STATUSES.find((name) => name === route.params?.status) ?? 'open';
  const query = useServiceQueue(building.id, status);
  const columnCount = useCardColumnCount();
  const [decision, setDecision] = useState<RequestDecision>();

  return (
    <>
      <ListScreen
        title={t('serviceRequests.queue.title')}
        subtitle={building.name}
        parent="Admin"
        controls={
          <ChipGroup
            label={t('serviceRequests.status')}
            options={SERVICE_REQUEST_STATUSES.map((value) => ({
              value,
              label: t(`serviceRequests.statuses.${value}`),
            }))}
            value={status}
            onChange={(value) => navigation.setParams({ status: value })}
          />
        }
        query={query}
        items={query.data}
        getKey={(request) => request.id}
        cardColumnCount={columnCount}
        renderCard={(request) => (
          <ServiceRequestCard
            request={request}
            leading={
              <UserAvatar
                user={{ displayName: request.userName, photoUrl: request.userPhotoUrl }}
              />
            }
            title={request.userName}
            detail={request.serviceName}
          >
            <Button
              isSmall
              variant="outline"
              label={t('serviceRequests.close.cancelled.label')}
              onPress={() => setDecision({ request, status: 'cancelled' })}
            />
            <Button
              isSmall
              variant="soft"
              icon="checkmark"
              label={t('serviceRequests.close.done.label')}
              onPress={() => setDecision({ request, status: 'done' })}
            />
          </ServiceRequestCard>
        )}
        emptyState={
          <EmptyState
            {...subjectIcons.serviceRequests}
            title={t(`serviceRequests.queue.empty.${status}.title`)}
            message={t(`serviceRequests.queue.empty.${status}.message`)}
          />
        }
      />
      {decision && <CloseRequestSheet {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}

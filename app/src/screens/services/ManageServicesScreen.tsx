import type { Service } from '@lintel/core/contract/services';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationStatus, createActivationColumn } from '../../components/admin/ActivationStatus';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import type { ListColumn } from '../../components/layout/ListScreen';
import { NoServices } from '../../components/services/NoServices';
import { ServiceFormSheet } from '../../components/services/ServiceFormSheet';
import { ServiceIcon } from '../../components/services/ServiceIcon';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../services/services';
import { useBuilding } from '../../stores/building';
import { joinDetails } from '../../utils/text';

export function ManageServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useServices(building.id, 'all');
  const [formSheet, setFormSheet] = useState<{ service?: Service }>();

  const tableColumns: ListColumn<Service>[] = [
    {
      title: t('services.name'),
      weight: 4,
      renderCell: ({ name, kind, active }) => (
        <ItemSummary leading={<ServiceIcon kind={kind} isMuted={!active} />} title={name} />
      ),
    },
    {
      title: t('services.hours'),
      weight: 4,
      renderCell: ({ hours }) => <Text numberOfLines={2}>{hours}</Text>,
    },
    {
      title: t('services.requests'),
      weight: 3,
      renderCell: ({ acceptsRequests }) => (
        <Text color="secondary">
          {t(acceptsRequests ? 'services.requestsOn' : 'services.requestsOff')}
        </Text>
      ),
    },
    createActivationColumn(),
  ];

  return (
    <>
      <AdminListScreen
        title={t('services.manage')}
        addLabel={t('services.add')}
        onAdd={() => setFormSheet({})}
        query={query}
        items={query.data}
        getOpenLabel={({ name }) => t('common.editItem', { name })}
        onOpen={(service) => setFormSheet({ service })}
        tableColumns={tableColumns}
        renderCardContent={(service) => (
          <ItemSummary
            leading={<ServiceIcon kind={service.kind} isMuted={!service.active} />}
            title={service.name}
            detail={joinDetails(
              service.hours,
              service.acceptsRequests && t('services.acceptsRequests'),
            )}
            trailing={<ActivationStatus isActive={service.active} />}
          />
        )}
        emptyState={<NoServices onAdd={() => setFormSheet({})} />}
      />
      {formSheet && (
        <ServiceFormSheet
          service={query.data?.find(({ id }) => id === formSheet.service?.id) ?? formSheet.service}
          onClose={() => setFormSheet(undefined)}
        />
      )}
    </>
  );
}

import type { Service } from '@lintel/core/contract/services';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { NoServices } from '../../components/services/NoServices';
import { RequestFormSheet } from '../../components/services/RequestFormSheet';
import { ServiceCard } from '../../components/services/ServiceCard';
import { ServiceFormSheet } from '../../components/services/ServiceFormSheet';
import { ServiceSheet } from '../../components/services/ServiceSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { navigateTo } from '../../services/navigation';
import { useServices } from '../../services/services';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';
import { useLayout } from '../../theme/useLayout';

type OpenSheet = { type: 'details' | 'request'; service: Service } | { type: 'add' };

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useServices(building.id, 'active');
  const { isCompact } = useLayout();
  const columnCount = useCardColumnCount();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <>
      <ListScreen
        title={t('services.title')}
        subtitle={building.name}
        actions={
          <>
            {building.role === 'manager' && !isCompact && (
              <IconButton
                icon="create-outline"
                label={t('services.manage')}
                onPress={() => navigateTo('ManageServices')}
              />
            )}
            <Button
              isSmall
              variant="outline"
              label={t('serviceRequests.mine.title')}
              onPress={() => navigateTo('MyServiceRequests')}
            />
          </>
        }
        query={query}
        items={query.data}
        getKey={(service) => service.id}
        cardColumnCount={columnCount}
        renderCard={(service) => (
          <ServiceCard
            service={service}
            onOpen={() => setSheet({ type: 'details', service })}
            onRequest={() => setSheet({ type: 'request', service })}
          />
        )}
        emptyState={<NoServices onAdd={() => setSheet({ type: 'add' })} />}
      />
      {sheet?.type === 'details' && <ServiceSheet service={sheet.service} onClose={closeSheet} />}
      {sheet?.type === 'request' && (
        <RequestFormSheet service={sheet.service} onClose={closeSheet} />
      )}
      {sheet?.type === 'add' && <ServiceFormSheet onClose={closeSheet} />}
    </>
  );
}

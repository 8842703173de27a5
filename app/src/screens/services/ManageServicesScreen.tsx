import type { Service } from '@lintel/core/contract/services';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListScreen } from '../../components/layout/ListScreen';
import { NoServices } from '../../components/services/NoServices';
import { ServiceFormSheet } from '../../components/services/ServiceFormSheet';
import { ServiceIcon } from '../../components/services/ServiceIcon';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Pill } from '../../components/ui/Pill';
import { useServices } from '../../services/services';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';
import { joinDetails } from '../../utils/text';

export function ManageServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useServices(building.id, 'all');
  const columnCount = useCardColumnCount();
  const [form, setForm] = useState<{ service?: Service }>();

  return (
    <>
      <ListScreen
        title={t('services.manage')}
        subtitle={building.name}
        parent="Admin"
        mainAction={{ label: t('services.add'), icon: 'add', onPress: () => setForm({}) }}
        query={query}
        items={query.data}
        getKey={(service) => service.id}
        cardColumnCount={columnCount}
        renderCard={(service) => (
          <Card onPress={() => setForm({ service })} style={styles.card}>
            <ItemSummary
              leading={<ServiceIcon kind={service.kind} isMuted={!service.active} />}
              title={service.name}
              detail={joinDetails(
                service.hours,
                service.acceptsRequests && t('services.acceptsRequests'),
              )}
              trailing={
                service.active ? (
                  <Icon name="chevron-forward" color="secondary" />
                ) : (
                  <Pill label={t('services.inactive')} />
                )
              }
            />
          </Card>
        )}
        emptyState={<NoServices />}
      />
      {form && (
        <ServiceFormSheet
          service={query.data?.find(({ id }) => id === form.service?.id) ?? form.service}
          onClose={() => setForm(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });

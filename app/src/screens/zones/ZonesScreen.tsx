import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/layout/ListScreen';
import { Card } from '../../components/ui/Card';
import { NoZones } from '../../components/zones/NoZones';
import { ZoneFormSheet } from '../../components/zones/ZoneFormSheet';
import { ZoneSummary } from '../../components/zones/ZoneSummary';
import { useZones } from '../../services/zones';
import { useBuilding } from '../../stores/building';
import { useCardColumnCount } from '../../theme/useCardColumnCount';

export function ZonesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useZones(useBuilding().id);
  const columnCount = useCardColumnCount();
  const [form, setForm] = useState<{ zoneId?: string } | null>(null);

  return (
    <>
      <ListScreen
        title={t('zones.title')}
        subtitle={t('zones.subtitle')}
        parent="Admin"
        mainAction={{ label: t('zones.add'), icon: 'add', onPress: () => setForm({}) }}
        query={query}
        items={query.data}
        getKey={(zone) => zone.id}
        cardColumnCount={columnCount}
        renderCard={(zone) => (
          <Card onPress={() => setForm({ zoneId: zone.id })}>
            <ZoneSummary zone={zone} />
          </Card>
        )}
        emptyState={<NoZones onSetUp={() => setForm({})} />}
      />
      {form && (
        <ZoneFormSheet
          zone={query.data?.find(({ id }) => id === form.zoneId)}
          onClose={() => setForm(null)}
        />
      )}
    </>
  );
}

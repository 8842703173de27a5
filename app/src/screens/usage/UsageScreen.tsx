import type { Usage } from '@lintel/core/contract/usage';
import { addLocalDays } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResources } from '../../components/bookings/NoResources';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ResourceTypeSwitch } from '../../components/resources/ResourceTypeSwitch';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Section } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { subjectIcons } from '../../components/ui/subject-icons';
import { Toolbar } from '../../components/ui/Toolbar';
import { HeatMap } from '../../components/usage/HeatMap';
import { LeastUsedResources, ResourceShares } from '../../components/usage/ResourceShares';
import { UnmetParkingChart } from '../../components/usage/UnmetParkingChart';
import { UsageFigures } from '../../components/usage/UsageFigures';
import { useToday } from '../../hooks/useToday';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useUsage } from '../../services/usage';
import { useBuilding } from '../../stores/building';
import { formatDate, pickDateFormat } from '../../utils/format-time';
import { parseTypeParameter } from '../../utils/resource-filters';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

export function UsageScreen({ route, navigation }: ScreenProps<'Usage'>): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const type = parseTypeParameter(route.params?.type);
  const dayCount =
    DAY_COUNTS.find((count) => String(count) === route.params?.days) ?? DEFAULT_DAY_COUNT;
  const today = useToday();
  const period = { from: addLocalDays(today, 1 - dayCount), to: today };
  const firstDay = formatDate(period.from, pickDateFormat(period.from, today, 'dayAndMonth'));
  const query = useUsage(buildingId, period);

  function renderCharts({ types, measuredHours, unmetParking }: Usage): ReactNode {
    const { resources, heatMap } = types[type];
    if (resources.length === 0) {
      return <NoResources type={type} onAdd={() => navigateTo('Resources', { type })} />;
    }
    return (
      <SplitColumns>
        <>
          <Section title={t('usage.heatMap.title')}>
            <HeatMap
              heatMap={heatMap}
              measuredHours={measuredHours}
              tone={subjectIcons[type].tone}
            />
          </Section>
          {type === 'parking' && (
            <Section title={t('usage.unmet.title')}>
              <UnmetParkingChart unmetParking={unmetParking} period={period} />
            </Section>
          )}
          <LeastUsedResources resources={resources} />
        </>
        <ResourceShares key={type} resources={resources} />
      </SplitColumns>
    );
  }

  return (
    <Screen
      title={t('usage.title')}
      subtitle={`${firstDay} – ${formatDate(period.to, 'dateWithYear')}`}
      parent="Admin"
    >
      <ChipGroup
        label={t('usage.period')}
        options={DAY_COUNTS.map((count) => ({
          value: String(count),
          label: t('usage.dayCount', { count }),
        }))}
        value={String(dayCount)}
        onChange={(days) => navigation.setParams({ days })}
      />
      <QueryContent query={query}>
        {(usage) => (
          <>
            <UsageFigures usage={usage} />
            <Toolbar>
              <ResourceTypeSwitch
                value={type}
                onChange={(nextType) => navigation.setParams({ type: nextType })}
              />
            </Toolbar>
            {renderCharts(usage)}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

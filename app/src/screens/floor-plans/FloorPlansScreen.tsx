import type { FloorPlan } from '@lintel/core/contract/floor-plans';
import type { Resource } from '@lintel/core/contract/resources';
import { isSameFloor } from '@lintel/core/rules/floors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloorSetup } from '../../components/floor-plans/FloorSetup';
import { QueryContent, QueryPlaceholder } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { subjectIcons } from '../../components/ui/subject-icons';
import { useFloorPlans } from '../../services/floor-plans';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useResources } from '../../services/resources';
import { useBuilding } from '../../stores/building';
import { listFloors } from '../../utils/floors';
import { formatPlanFloor } from '../../utils/plan-text';

export function FloorPlansScreen({ route, navigation }: ScreenProps<'FloorPlans'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const plansQuery = useFloorPlans(building.id);
  const resourcesQuery = useResources(building.id);

  function renderFloors(plans: FloorPlan[], resources: Resource[]): ReactNode {
    const floors = listFloors([...plans, ...resources]);
    const floor = floors.find((item) => isSameFloor(item, route.params?.floor)) ?? floors[0];
    if (floor === undefined) {
      return (
        <EmptyState
          {...subjectIcons.floorPlans}
          title={t('floorPlans.noResources.title')}
          message={t('floorPlans.noResources.message')}
          action={{
            label: t('floorPlans.noResources.action'),
            onPress: () => navigateTo('Resources'),
          }}
        />
      );
    }
    return (
      <>
        <ChipGroup
          label={t('resources.floor')}
          options={floors.map((value) => ({ value, label: formatPlanFloor(value, resources) }))}
          value={floor}
          onChange={(nextFloor) => navigation.setParams({ floor: nextFloor })}
        />
        <FloorSetup
          key={floor}
          floor={floor}
          plan={plans.find((plan) => isSameFloor(plan.floor, floor))}
          resources={resources.filter((resource) => isSameFloor(resource.floor, floor))}
        />
      </>
    );
  }

  return (
    <Screen title={t('floorPlans.title')} subtitle={building.name} parent="Admin">
      {resourcesQuery.data ? (
        <QueryContent query={plansQuery}>
          {(plans) => renderFloors(plans, resourcesQuery.data)}
        </QueryContent>
      ) : (
        <QueryPlaceholder query={resourcesQuery} />
      )}
    </Screen>
  );
}

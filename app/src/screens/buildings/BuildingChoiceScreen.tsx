import type { Building } from '@lintel/core/contract/buildings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { AccountFooter } from '../../components/accounts/AccountFooter';
import { CardScreen } from '../../components/layout/CardScreen';
import { QueryContent } from '../../components/layout/QueryContent';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { Pill } from '../../components/ui/Pill';
import { GroupRow, RowGroup } from '../../components/ui/RowGroup';
import { Column } from '../../components/ui/Stack';
import { useBuildings } from '../../services/buildings';
import { goBack, navigateTo, openBuilding } from '../../services/navigation';
import { useBuildingStore } from '../../stores/building';
import { joinDetails } from '../../utils/text';

function BuildingRow({
  building,
  isCurrent,
}: {
  building: Building;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isPending = building.status === 'pending';
  return (
    <GroupRow
      leading={
        isPending ? (
          <IconTile icon="hourglass-outline" tone="warning" />
        ) : (
          <IconTile icon="business-outline" />
        )
      }
      title={building.name}
      detail={
        isPending
          ? t('buildings.waiting.title')
          : joinDetails(building.addressLabel, t(`members.roles.${building.role}`))
      }
      trailing={
        isCurrent ? <Pill tone="accent" label={t('buildings.choice.current')} /> : undefined
      }
      onPress={() => openBuilding(building)}
    />
  );
}

export function BuildingChoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBuildings();
  const currentBuilding = useBuildingStore((state) => state.building);
  const isEmpty = query.data?.length === 0;

  return (
    <CardScreen
      icon="business-outline"
      title={t('buildings.choice.title')}
      subtitle={t(isEmpty ? 'buildings.choice.empty' : 'buildings.choice.subtitle')}
    >
      <AccountBanners />
      <QueryContent query={query} skeletonRowCount={1}>
        {(buildings) =>
          !isEmpty && (
            <RowGroup>
              {buildings.map((building) => (
                <BuildingRow
                  key={building.id}
                  building={building}
                  isCurrent={building.id === currentBuilding?.id}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      <Column gap="sm">
        <Button
          variant={isEmpty ? 'primary' : 'soft'}
          icon="enter-outline"
          label={t('buildings.join.title')}
          onPress={() => navigateTo('JoinBuilding')}
        />
        <Button
          variant="outline"
          icon="add"
          label={t('buildings.create.title')}
          onPress={() => navigateTo('CreateBuilding')}
        />
        {currentBuilding && (
          <Button
            variant="plain"
            isSmall
            label={t('common.cancel')}
            onPress={() => goBack(currentBuilding.status === 'active' ? 'Home' : 'Waiting')}
          />
        )}
      </Column>
      <AccountFooter />
    </CardScreen>
  );
}

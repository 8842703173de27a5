import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { LeaveBuildingSheet } from '../buildings/LeaveBuildingSheet';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function BuildingSection(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const [isLeaving, setIsLeaving] = useState(false);

  return (
    <Section title={t('more.building')}>
      <RowGroup>
        <GroupRow
          leading={<IconTile icon="swap-horizontal-outline" tone="info" />}
          title={t('buildings.switch')}
          detail={building.name}
          onPress={() => navigateTo('BuildingChoice')}
        />
        <GroupRow
          leading={<IconTile icon="exit-outline" tone="neutral" />}
          title={t('buildings.leave.label')}
          detail={t('more.leaveDetail')}
          onPress={() => setIsLeaving(true)}
        />
      </RowGroup>
      {isLeaving && <LeaveBuildingSheet building={building} onClose={() => setIsLeaving(false)} />}
    </Section>
  );
}

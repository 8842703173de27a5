import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { AccountFooter } from '../../components/accounts/AccountFooter';
import { LeaveBuildingSheet } from '../../components/buildings/LeaveBuildingSheet';
import { CardScreen } from '../../components/layout/CardScreen';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Stack';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';

export function WaitingScreen(): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  return (
    <CardScreen
      icon="hourglass-outline"
      tone="warning"
      title={t('buildings.waiting.title')}
      subtitle={t('buildings.waiting.subtitle', { name: building.name })}
    >
      <AccountBanners />
      <Column gap="sm">
        <Button
          variant="soft"
          icon="swap-horizontal-outline"
          label={t('buildings.switch')}
          onPress={() => navigateTo('BuildingChoice')}
        />
        <Button
          variant="outline"
          label={t('buildings.withdraw.label')}
          onPress={() => setIsWithdrawing(true)}
        />
      </Column>
      <AccountFooter />
      {isWithdrawing && (
        <LeaveBuildingSheet building={building} onClose={() => setIsWithdrawing(false)} />
      )}
    </CardScreen>
  );
}

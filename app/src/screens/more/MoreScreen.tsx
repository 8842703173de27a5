import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Screen } from '../../components/layout/Screen';
import { AccountSection } from '../../components/more/AccountSection';
import { BuildingSection } from '../../components/more/BuildingSection';
import { PrivacySection } from '../../components/more/PrivacySection';
import { ThemeSection } from '../../components/more/ThemeSection';
import { WorkplaceSection } from '../../components/more/WorkplaceSection';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { Column } from '../../components/ui/Stack';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.title')}>
      <ProfileCard />
      <AccountBanners />
      <SplitColumns>
        <Column>
          <WorkplaceSection />
          <BuildingSection />
        </Column>
        <Column>
          <ThemeSection />
          <AccountSection />
          <PrivacySection />
          <SignOutButton />
        </Column>
      </SplitColumns>
    </Screen>
  );
}

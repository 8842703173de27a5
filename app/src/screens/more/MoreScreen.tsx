import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanners } from '../../components/accounts/AccountBanners';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { Screen } from '../../components/layout/Screen';
import { IconTile } from '../../components/ui/IconTile';
import { GroupRow, RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { navigateTo } from '../../services/navigation';
import { THEME_PREFERENCES, useAppearanceStore } from '../../stores/appearance';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const building = useBuilding();
  const theme = useAppearanceStore((state) => state.theme);

  return (
    <Screen title={t('more.title')} isNarrow>
      <RowGroup>
        <GroupRow
          leading={<UserAvatar user={user} />}
          title={user.displayName}
          detail={user.email}
        />
      </RowGroup>
      <AccountBanners />
      <Section title={t('more.building')}>
        <RowGroup>
          {building.role === 'manager' && (
            <GroupRow
              leading={<IconTile icon="shield-checkmark-outline" />}
              title={t('admin.title')}
              detail={t('more.adminDetail')}
              onPress={() => navigateTo('Admin')}
            />
          )}
          <GroupRow
            leading={<IconTile icon="swap-horizontal-outline" tone="info" />}
            title={t('buildings.switch')}
            detail={building.name}
            onPress={() => navigateTo('BuildingChoice')}
          />
        </RowGroup>
      </Section>
      <Section title={t('more.theme')}>
        <SegmentedControl
          label={t('more.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
          value={theme}
          onChange={(value) => useAppearanceStore.setState({ theme: value })}
        />
      </Section>
      <SignOutButton />
    </Screen>
  );
}

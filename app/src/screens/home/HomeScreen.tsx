import { RESOURCE_TYPES } from '@lintel/core/contract/resources';
import { getWallClock } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { RoomNowTile } from '../../components/bookings/RoomNowTile';
import { TodaySection } from '../../components/bookings/TodaySection';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PushDeniedBanner } from '../../components/notifications/PushDeniedBanner';
import { RESOURCE_ICONS } from '../../components/resources/ResourceIcon';
import { ActionTile } from '../../components/ui/ActionTile';
import { Grid } from '../../components/ui/Grid';
import { Logo } from '../../components/ui/Logo';
import { Section } from '../../components/ui/Section';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { subjectTones } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { getFirstName } from '../../utils/text';

const TILES_PER_ROW = 4;

function getPartOfDay(now: Date, timeZone: string): 'morning' | 'afternoon' | 'evening' {
  const hour = getWallClock(now, timeZone).getUTCHours();
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const building = useBuilding();
  const now = useNow();

  return (
    <Screen
      title={t(`home.greeting.${getPartOfDay(now, building.timezone)}`, {
        name: getFirstName(user.displayName),
      })}
      pageTitle={t('home.title')}
      aboveTitle={
        <Row gap="sm">
          <Logo size={sizes.icon} />
          <Text variant="detail" numberOfLines={1}>
            {building.name}
          </Text>
        </Row>
      }
      actions={
        <>
          <NotificationBell />
          <Touchable aria-label={t('home.account')} onPress={() => navigateTo('More')}>
            <UserAvatar user={user} />
          </Touchable>
        </>
      }
    >
      <PushDeniedBanner />
      <SplitColumns>
        <TodaySection />
        <Section title={t('home.quickActions')}>
          <Grid columnCount={TILES_PER_ROW}>
            <RoomNowTile />
            {RESOURCE_TYPES.map((type) => (
              <ActionTile
                key={type}
                icon={RESOURCE_ICONS[type]}
                tone={subjectTones[type]}
                label={t(`home.book.${type}`)}
                onPress={() => navigateTo('Book', { type })}
              />
            ))}
          </Grid>
        </Section>
      </SplitColumns>
    </Screen>
  );
}

import { getWallClock } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '../../components/accounts/UserAvatar';
import { TodaySection } from '../../components/bookings/TodaySection';
import { HoldCards } from '../../components/closures/HoldCards';
import { HelpSection } from '../../components/home/HelpSection';
import { NeedsYouSection } from '../../components/home/NeedsYouSection';
import { NewsSection } from '../../components/home/NewsSection';
import { QuickTiles } from '../../components/home/QuickTiles';
import { SetupSection } from '../../components/home/SetupSection';
import { Screen } from '../../components/layout/Screen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { PushDeniedBanner } from '../../components/notifications/PushDeniedBanner';
import { Logo } from '../../components/ui/Logo';
import { SplitColumns } from '../../components/ui/SplitColumns';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useNow } from '../../hooks/useNow';
import { useHome } from '../../services/home';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { sizes } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { getFirstName } from '../../utils/text';

/** Below this, the header has no room for "Good morning," on one line. */
const MIN_LONG_GREETING_WIDTH = 320;

function getGreeting(now: Date, timeZone: string): 'morning' | 'evening' | 'short' {
  const hour = getWallClock(now, timeZone).getUTCHours();
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'short';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const building = useBuilding();
  const now = useNow();
  const isNarrow = useLayout().contentWidth < MIN_LONG_GREETING_WIDTH;
  const greeting = isNarrow ? 'short' : getGreeting(now, building.timezone);
  const query = useHome(building.id);
  const home = query.data;
  // A demotion can be known before Home has reloaded.
  const managerTasks = building.role === 'manager' ? home?.managerTasks : null;

  return (
    <Screen
      title={t(`home.greeting.${greeting}`, {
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
        <>
          {managerTasks && <SetupSection completedSteps={managerTasks.completedSteps} />}
          {home && <HoldCards closures={home.closures} bookings={home.bookings.items} />}
          <TodaySection query={query} />
        </>
        <>
          <QuickTiles />
          <HelpSection requests={home?.helpRequests} />
        </>
      </SplitColumns>
      {managerTasks && <NeedsYouSection queueCounts={managerTasks.queueCounts} />}
      {home && <NewsSection posts={home.news} />}
    </Screen>
  );
}

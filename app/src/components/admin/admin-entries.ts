import type { Building } from '@lintel/core/contract/buildings';
import type { ParseKeys } from 'i18next';
import { useReportCount } from '../../services/chat/moderation';
import { useOpenHelpRequestCount } from '../../services/help';
import { usePendingMemberCount } from '../../services/members';
import type { Destination, StaticScreenName } from '../../services/navigation';
import { useOpenServiceRequestCount } from '../../services/service-requests';
import { FEEDBACK_ICON } from '../feedback/feedback-appearance';
import { HELP_ICON } from '../help/help-summary';
import { ZONE_ICON } from '../zones/ZoneSummary';
import { NEWS_ICON } from '../news/NewsIcon';
import type { IconTileProps } from '../ui/IconTile';

interface AdminEntry extends Pick<IconTileProps, 'icon' | 'tone'> {
  labelKey: ParseKeys;
}

export interface AdminQueue extends AdminEntry {
  /** Shown while the count is 0. */
  emptyKey: ParseKeys;
  destination: Destination;
  useCount(building: Building): number | undefined;
}

export interface AdminLink extends AdminEntry {
  screen: StaticScreenName;
}

/** The rows under "Needs you". */
export const ADMIN_QUEUES: AdminQueue[] = [
  {
    destination: ['Members', { status: 'pending' }],
    labelKey: 'admin.waitingForApproval',
    emptyKey: 'members.noRequests.title',
    icon: 'person-add-outline',
    tone: 'success',
    useCount: usePendingMemberCount,
  },
  {
    destination: ['HelpQueue'],
    labelKey: 'help.queue.adminRow',
    emptyKey: 'help.queue.none.open.title',
    ...HELP_ICON,
    useCount: useOpenHelpRequestCount,
  },
  {
    destination: ['ServiceQueue'],
    labelKey: 'serviceRequests.queue.title',
    emptyKey: 'serviceRequests.queue.empty.open.title',
    icon: 'file-tray-outline',
    useCount: useOpenServiceRequestCount,
  },
  {
    destination: ['ChatReports'],
    labelKey: 'moderation.adminRow',
    emptyKey: 'moderation.noReports.title',
    icon: 'flag-outline',
    tone: 'warning',
    useCount: useReportCount,
  },
];

/** The tiles under "Day to day". */
export const DAILY_LINKS: AdminLink[] = [
  { screen: 'ManagerBoard', labelKey: 'board.managerTitle', icon: 'calendar-number-outline' },
  { screen: 'ParkingList', labelKey: 'board.parkingList.title', icon: 'car-outline', tone: 'info' },
  { screen: 'Closures', labelKey: 'closures.title', icon: 'ban-outline', tone: 'danger' },
  { screen: 'NewsList', labelKey: 'news.title', ...NEWS_ICON },
  { screen: 'FeedbackResults', labelKey: 'feedback.title', ...FEEDBACK_ICON },
  { screen: 'Usage', labelKey: 'usage.title', icon: 'stats-chart-outline', tone: 'pink' },
];

/** The tiles under "Set up". */
export const SET_UP_LINKS: AdminLink[] = [
  { screen: 'Resources', labelKey: 'resources.title', icon: 'business-outline' },
  { screen: 'ManageServices', labelKey: 'services.title', icon: 'cafe-outline', tone: 'peach' },
  { screen: 'Zones', labelKey: 'zones.title', ...ZONE_ICON },
  { screen: 'Members', labelKey: 'members.title', icon: 'people-outline', tone: 'success' },
  { screen: 'FloorPlans', labelKey: 'floorPlans.title', icon: 'location-outline', tone: 'info' },
  {
    screen: 'BuildingSettings',
    labelKey: 'buildingSettings.tile',
    icon: 'settings-outline',
    tone: 'warning',
  },
];

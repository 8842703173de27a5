import type { Building } from '@lintel/core/contract/buildings';
import type { ManagerQueue } from '@lintel/core/contract/home';
import type { ParseKeys } from 'i18next';
import { useReportCount } from '../../services/chat/moderation';
import { useOpenHelpRequestCount } from '../../services/help';
import { usePendingMemberCount } from '../../services/members';
import type { Destination, StaticScreenName } from '../../services/navigation';
import { useOpenServiceRequestCount } from '../../services/service-requests';
import { subjectTones } from '../../theme/colors';
import { FEEDBACK_ICON } from '../feedback/feedback-appearance';
import { HELP_ICON } from '../help/help-summary';
import { ZONE_ICON } from '../zones/ZoneSummary';
import { NEWS_ICON } from '../news/NewsIcon';
import type { IconTileProps } from '../ui/IconTile';

interface AdminEntry extends Pick<IconTileProps, 'icon' | 'tone'> {
  labelKey: ParseKeys;
}

export interface AdminQueue extends AdminEntry {
  name: ManagerQueue;
  /** Shown while the count is 0. */
  emptyKey: ParseKeys;
  destination: Destination;
  useCount(building: Building): number | undefined;
}

export interface AdminLink extends AdminEntry {
  screen: StaticScreenName;
}

/** The rows under "Needs you", in Admin and on Home. */
export const ADMIN_QUEUES: AdminQueue[] = [
  {
    name: 'joinRequests',
    destination: ['Members', { status: 'pending' }],
    labelKey: 'admin.waitingForApproval',
    emptyKey: 'members.noRequests.title',
    icon: 'person-add-outline',
    tone: 'success',
    useCount: usePendingMemberCount,
  },
  {
    name: 'helpRequests',
    destination: ['HelpQueue'],
    labelKey: 'help.queue.adminRow',
    emptyKey: 'help.queue.none.open.title',
    ...HELP_ICON,
    useCount: useOpenHelpRequestCount,
  },
  {
    name: 'serviceRequests',
    destination: ['ServiceQueue'],
    labelKey: 'serviceRequests.queue.title',
    emptyKey: 'serviceRequests.queue.empty.open.title',
    icon: 'file-tray-outline',
    useCount: useOpenServiceRequestCount,
  },
  {
    name: 'messageReports',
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
  {
    screen: 'Documents',
    labelKey: 'documents.title',
    icon: 'folder-open-outline',
    tone: subjectTones.documents,
  },
  { screen: 'FeedbackResults', labelKey: 'feedback.title', ...FEEDBACK_ICON },
];

/** The rows under "Looking back". */
export const HISTORY_LINKS: (AdminLink & { detailKey: ParseKeys })[] = [
  {
    screen: 'Usage',
    labelKey: 'usage.title',
    detailKey: 'admin.usageDetail',
    icon: 'stats-chart-outline',
    tone: 'pink',
  },
  {
    screen: 'Activity',
    labelKey: 'activity.title',
    detailKey: 'activity.subtitle',
    icon: 'time-outline',
    tone: 'neutral',
  },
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

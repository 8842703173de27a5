import type { Building } from '@lintel/core/contract/buildings';
import type { ManagerQueue } from '@lintel/core/contract/home';
import type { ParseKeys } from 'i18next';
import { useReportCount } from '../../services/chat/moderation';
import { useOpenHelpRequestCount } from '../../services/help';
import { usePendingMemberCount } from '../../services/members';
import type { Destination, StaticScreenName } from '../../services/navigation';
import { useOpenServiceRequestCount } from '../../services/service-requests';
import type { IconTileProps } from '../ui/IconTile';
import { subjectIcons } from '../ui/subject-icons';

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
    ...subjectIcons.joinRequests,
    useCount: usePendingMemberCount,
  },
  {
    name: 'helpRequests',
    destination: ['HelpQueue'],
    labelKey: 'help.queue.adminRow',
    emptyKey: 'help.queue.none.open.title',
    ...subjectIcons.help,
    useCount: useOpenHelpRequestCount,
  },
  {
    name: 'serviceRequests',
    destination: ['ServiceQueue'],
    labelKey: 'serviceRequests.queue.title',
    emptyKey: 'serviceRequests.queue.empty.open.title',
    ...subjectIcons.serviceRequests,
    useCount: useOpenServiceRequestCount,
  },
  {
    name: 'messageReports',
    destination: ['ChatReports'],
    labelKey: 'moderation.title',
    emptyKey: 'moderation.noReports.title',
    ...subjectIcons.messageReports,
    useCount: useReportCount,
  },
];

/** The tiles under "Day to day". */
export const DAILY_LINKS: AdminLink[] = [
  { screen: 'ManagerBoard', labelKey: 'board.managerTitle', icon: 'calendar-number-outline' },
  { screen: 'ParkingList', labelKey: 'board.parkingList.title', ...subjectIcons.parking },
  { screen: 'Closures', labelKey: 'closures.title', ...subjectIcons.closures },
  { screen: 'NewsList', labelKey: 'news.title', ...subjectIcons.news },
  {
    screen: 'Documents',
    labelKey: 'documents.title',
    ...subjectIcons.documents,
  },
  { screen: 'FeedbackResults', labelKey: 'feedback.title', ...subjectIcons.feedback },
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
    ...subjectIcons.activity,
  },
];

/** The tiles under "Set up". */
export const SET_UP_LINKS: AdminLink[] = [
  { screen: 'Resources', labelKey: 'resources.title', ...subjectIcons.resources },
  { screen: 'ManageServices', labelKey: 'services.title', ...subjectIcons.services },
  { screen: 'Zones', labelKey: 'zones.title', ...subjectIcons.zones },
  { screen: 'Members', labelKey: 'members.title', ...subjectIcons.members },
  { screen: 'FloorPlans', labelKey: 'floorPlans.title', ...subjectIcons.floorPlans },
  {
    screen: 'BuildingSettings',
    labelKey: 'buildingSettings.tile',
    icon: 'settings-outline',
    tone: 'warning',
  },
];

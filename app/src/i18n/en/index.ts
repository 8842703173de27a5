import type { ErrorCode } from '@lintel/core/contract/errors';
import { accountErrors, accounts } from './accounts';
import { activity } from './activity';
import { admin } from './admin';
import { boardErrors, board } from './board';
import { bookingErrors, bookings } from './bookings';
import { buildingSettingsErrors, buildingSettings } from './building-settings';
import { buildings } from './buildings';
import { calendars } from './calendars';
import { chatErrors, chat, moderation } from './chat';
import { closureErrors, closures } from './closures';
import { common, commonErrors, fieldErrors, time } from './common';
import { csvExport } from './csv-export';
import { deletionErrors, deletion } from './deletion';
import { documents } from './documents';
import { feedbackErrors, feedback } from './feedback';
import { floorPlanErrors, floorPlans } from './floor-plans';
import { helpErrors, help } from './help';
import { home } from './home';
import { mediaErrors, media } from './media';
import { memberErrors, members } from './members';
import { more } from './more';
import { news } from './news';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { palette } from './palette';
import { parking, waitlist } from './parking';
import { pickers } from './pickers';
import { privacy } from './privacy';
import { profile, devices } from './profile';
import { resourceImport, numberedRun } from './resource-import';
import { resourceErrors, resources } from './resources';
import { series } from './series';
import { serviceErrors, services, serviceRequests } from './services';
import { usage } from './usage';
import { zoneErrors, zones } from './zones';

const errors = {
  ...commonErrors,
  ...accountErrors,
  ...bookingErrors,
  ...memberErrors,
  ...resourceErrors,
  ...mediaErrors,
  ...deletionErrors,
  ...chatErrors,
  ...serviceErrors,
  ...feedbackErrors,
  ...helpErrors,
  ...zoneErrors,
  ...floorPlanErrors,
  ...closureErrors,
  ...boardErrors,
  ...buildingSettingsErrors,
} satisfies Record<ErrorCode, string>;

export const en = {
  accounts,
  admin,
  bookings,
  buildings,
  common,
  errors,
  fieldErrors,
  home,
  members,
  more,
  resources,
  time,
  notifications,
  media,
  deletion,
  privacy,
  profile,
  devices,
  chat,
  moderation,
  outbox,
  parking,
  waitlist,
  series,
  calendars,
  services,
  serviceRequests,
  news,
  feedback,
  help,
  zones,
  documents,
  floorPlans,
  usage,
  csvExport,
  palette,
  resourceImport,
  numberedRun,
  activity,
  closures,
  board,
  buildingSettings,
  pickers,
};

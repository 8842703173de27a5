import type { Endpoints, SocketCommands } from '@lintel/core/contract/api';
import type { FakeCommandHandlers, FakeHandlers, ScopeResolvers } from './context';
import { fakeAccountSecurityHandlers } from './domains/account-security';
import { fakeAccountHandlers } from './domains/accounts';
import { fakeBoardHandlers } from './domains/board';
import { fakeBookingExportHandlers } from './domains/booking-export';
import {
  fakeBookingHandlers,
  fakeBookingScopes,
  fakeAvailabilityCommandHandlers,
} from './domains/bookings';
import {
  fakeBuildingHandlers,
  fakeBuildingCommandHandlers,
  fakeBuildingScopes,
} from './domains/buildings';
import {
  fakeChatHandlers,
  fakeChatModerationHandlers,
  fakeChatCommandHandlers,
  fakeChatScopes,
} from './domains/chat';
import { fakeClosureHandlers } from './domains/closures';
import { fakeDeletionHandlers } from './domains/deletion';
import { fakeDocumentHandlers } from './domains/documents';
import { fakeFeedbackHandlers } from './domains/feedback';
import { fakeFloorPlanHandlers } from './domains/floor-plans';
import { fakeHelpHandlers } from './domains/help';
import { fakeHomeHandlers } from './domains/home';
import { fakeMediaHandlers } from './domains/media';
import { fakeMemberHandlers } from './domains/members';
import { fakeNewsHandlers } from './domains/news';
import { fakeNotificationHandlers } from './domains/notifications';
import { fakeParkingHandlers } from './domains/parking';
import { fakeResourceImportHandlers } from './domains/resource-import';
import { fakeResourceHandlers, fakeResourceScopes } from './domains/resources';
import { fakeServiceHandlers, fakeServiceRequestHandlers } from './domains/services';
import { fakeTimeZoneHandlers } from './domains/time-zones';
import { fakeUsageHandlers } from './domains/usage';
import { fakeZoneHandlers } from './domains/zones';

export const endpointHandlers: FakeHandlers<Endpoints> = {
  ...fakeAccountHandlers,
  ...fakeBookingHandlers,
  ...fakeBuildingHandlers,
  ...fakeMemberHandlers,
  ...fakeResourceHandlers,
  ...fakeMediaHandlers,
  ...fakeNotificationHandlers,
  ...fakeChatHandlers,
  ...fakeChatModerationHandlers,
  ...fakeParkingHandlers,
  ...fakeAccountSecurityHandlers,
  ...fakeDeletionHandlers,
  ...fakeFeedbackHandlers,
  ...fakeHelpHandlers,
  ...fakeZoneHandlers,
  ...fakeDocumentHandlers,
  ...fakeFloorPlanHandlers,
  ...fakeUsageHandlers,
  ...fakeResourceImportHandlers,
  ...fakeNewsHandlers,
  ...fakeServiceHandlers,
  ...fakeServiceRequestHandlers,
  ...fakeHomeHandlers,
  ...fakeClosureHandlers,
  ...fakeBoardHandlers,
  ...fakeTimeZoneHandlers,
  ...fakeBookingExportHandlers,
};

export const commandHandlers: FakeCommandHandlers<SocketCommands> = {
  ...fakeBuildingCommandHandlers,
  ...fakeChatCommandHandlers,
  ...fakeAvailabilityCommandHandlers,
};

export const scopeResolvers: ScopeResolvers = {
  ...fakeBookingScopes,
  ...fakeBuildingScopes,
  ...fakeResourceScopes,
  ...fakeChatScopes,
};

import type { activityEndpoints } from '@lintel/core/contract/activity';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { listActivity } from './queries';

export const activityHandlers: Handlers<ServerContext, typeof activityEndpoints> = {
  listActivity: ({ db }, _caller, input) => listActivity(db, input),
};

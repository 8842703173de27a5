import type { deletionEndpoints } from '@lintel/core/contract/deletion';
import type { Handlers } from '@lintel/core/contract/handlers';
import { secondsInHour } from 'date-fns/constants';
import type { ServerContext } from '../../context';
import { streamExportArchive } from '../../personal-data/export-archive';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/counters';
import { signInToExistingAccount } from '../../workflows/code-auth';
import { cancelDeletionRequest } from '../../workflows/deletion/cancel-request';
import { previewDeletion } from '../../workflows/deletion/preview-deletion';
import { expediteErasure, requestDeletion } from '../../workflows/deletion/request-deletion';
import { getDataSubject } from '../../workflows/deletion/subject-transaction';
import { requestCodeIfRegistered } from '../accounts/operations/verification-codes';
import { getUser, serializeUser } from '../accounts/queries';
import { limitByIpAddress } from '../accounts/rate-limits';
import { findDeletionRequest, serializeDeletionRequest } from './queries/requests';

const EXPORTS_PER_USER: RateLimit = {
  name: 'exports',
  maxAttempts: 20,
  windowSeconds: secondsInHour,
};

export const deletionHandlers: Handlers<ServerContext, typeof deletionEndpoints> = {
  previewDeletion: (context, { userId }) => previewDeletion(context, userId),

  exportPersonalData: async (context, { userId }) => {
    await consumeRateLimit(context, EXPORTS_PER_USER, userId);
    return {
      contentType: 'application/zip',
      filename: 'lintel-data.zip',
      body: streamExportArchive(context, await getDataSubject(context.db, userId)),
    };
  },

  requestDeletion: async (context, caller, options) =>
    serializeDeletionRequest(await requestDeletion(context, caller, options)),

  getDeletionRequest: async ({ db }, { userId }) => {
    const request = await findDeletionRequest(db, userId);
    return { request: request ? serializeDeletionRequest(request) : null };
  },

  cancelDeletionRequest: async (context, { userId }) => {
    await cancelDeletionRequest(context, userId);
    return serializeUser(await getUser(context.db, userId));
  },

  expediteErasure: async (context, caller) =>
    serializeDeletionRequest(await expediteErasure(context, caller)),

  requestDeletionCode: limitByIpAddress((context, { email }) =>
    requestCodeIfRegistered(context, email, 'sign_in'),
  ),

  signInWithDeletionCode: limitByIpAddress(signInToExistingAccount),
};

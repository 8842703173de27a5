import { emptySchema, idSchema } from '@lintel/core/contract/schemas';
import { z } from 'zod';

export const eraseDueAccountsJob = { name: 'erase_due_accounts', payloadSchema: emptySchema };

export const recordRequestJob = {
  name: 'record_deletion_request',
  payloadSchema: z.object({ userId: idSchema }),
};

/** Enqueued by the operator command, so that a server files the request and closes the sockets. */
export const fileRequestJob = {
  name: 'file_deletion_request',
  payloadSchema: z.object({ userId: idSchema, eraseMessages: z.boolean() }),
};

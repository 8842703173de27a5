import { z } from 'zod';
import { newPasswordSchema, passwordSchema, userSchema } from './accounts';
import type { EndpointTable } from './endpoint';
import {
  createPageSchema,
  createTextSchema,
  emptySchema,
  fullPageFields,
  idSchema,
  instantSchema,
} from './schemas';

const deviceSchema = z.object({
  type: z.enum(['phone', 'browser']),
  name: createTextSchema(80).min(1),
});
export type Device = z.infer<typeof deviceSchema>;

const sessionSchema = z.object({
  id: idSchema,
  /** As described by the client; null if it has not done so. */
  device: deviceSchema.nullable(),
  isCurrent: z.boolean(),
  createdAt: instantSchema,
  /** A client in use refreshes its session every 15 minutes. */
  refreshedAt: instantSchema,
});
export type Session = z.input<typeof sessionSchema>;
export type SessionRecord = z.output<typeof sessionSchema>;

export const accountSecurityEndpoints = {
  setPassword: {
    summary: "Sets or changes the caller's password, and ends their other sessions.",
    method: 'PUT',
    path: '/me/password',
    access: 'user',
    input: z.object({
      /** Required if the account has a password. */
      currentPassword: passwordSchema.optional(),
      password: newPasswordSchema,
    }),
    output: userSchema,
    errors: ['invalid_credentials', 'try_later'],
  },
  listSessions: {
    summary: "Lists the caller's sessions, oldest first.",
    method: 'GET',
    path: '/me/sessions',
    access: 'user',
    input: z.object(fullPageFields),
    output: createPageSchema(sessionSchema),
  },
  describeDevice: {
    summary: "Names the device of the caller's session.",
    method: 'PUT',
    path: '/me/device',
    access: 'user',
    input: deviceSchema,
    output: emptySchema,
  },
  endSession: {
    summary: "Ends one of the caller's sessions. An id that is not one of them is ignored.",
    method: 'DELETE',
    path: '/me/sessions/:sessionId',
    access: 'user',
    input: z.object({ sessionId: idSchema }),
    output: emptySchema,
  },
  endOtherSessions: {
    summary: 'Ends every session of the caller except the current one.',
    method: 'POST',
    path: '/me/sessions/end-others',
    access: 'user',
    input: emptySchema,
    output: emptySchema,
  },
} as const satisfies EndpointTable;

import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { mediaUrlSchema } from './media';
import { createTextSchema, emptySchema, idSchema, instantSchema, nameSchema } from './schemas';

/** A browser sends this header, set to `cookie`, to keep the refresh token away from scripts. */
export const TOKEN_TRANSPORT_HEADER = 'x-token-transport';

export const VERIFICATION_CODE_LENGTH = 6;
export const VERIFICATION_CODE_TTL_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 10;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(1).max(128);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(128);
const codeSchema = z.string().trim().length(VERIFICATION_CODE_LENGTH).regex(/^\d+$/);
const refreshInputSchema = z.object({ refreshToken: z.string().max(200).optional() });
export const plateSchema = createTextSchema(16).toUpperCase();

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the user has given a name. */
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  plate: z.string().nullable(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.input<typeof userSchema>;
export type UserRecord = z.output<typeof userSchema>;

const authResultSchema = z.object({
  accessToken: z.string(),
  /** Absent when it is sent as a cookie. */
  refreshToken: z.string().optional(),
  user: userSchema,
  /** True when a code sign-in dropped a password that was set before the address was proved. */
  passwordRemoved: z.boolean().optional(),
});
export type AuthResult = z.input<typeof authResultSchema>;
export type AuthResultRecord = z.output<typeof authResultSchema>;

export const accountEndpoints = {
  signUp: {
    summary: 'Creates an account, starts a session and mails a code that confirms the address.',
    method: 'POST',
    path: '/auth/signup',
    status: 201,
    access: 'public',
    carriesRefreshToken: true,
    input: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: nameSchema.optional(),
    }),
    output: authResultSchema,
    errors: ['email_taken', 'try_later'],
  },
  signInWithPassword: {
    summary: 'Starts a session with a password.',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    carriesRefreshToken: true,
    input: z.object({ email: emailSchema, password: passwordSchema }),
    output: authResultSchema,
    errors: ['invalid_credentials', 'try_later'],
  },
  requestSignInCode: {
    summary: 'Mails a one-time sign-in code. The response is the same for every address.',
    method: 'POST',
    path: '/auth/otp/request',
    status: 202,
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: emptySchema,
    errors: ['try_later'],
  },
  signInWithCode: {
    summary: 'Starts a session with a one-time code, creating the account if the address is new.',
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    carriesRefreshToken: true,
    input: z.object({ email: emailSchema, code: codeSchema }),
    output: authResultSchema,
    errors: ['invalid_credentials', 'try_later'],
  },
  refreshSession: {
    summary: 'Exchanges a refresh token for a new access token and the next refresh token.',
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    carriesRefreshToken: true,
    input: refreshInputSchema,
    output: authResultSchema,
    errors: ['signed_out', 'try_later'],
  },
  signOut: {
    summary: 'Ends the session to which the refresh token belongs.',
    method: 'POST',
    path: '/auth/logout',
    access: 'public',
    carriesRefreshToken: true,
    input: refreshInputSchema,
    output: emptySchema,
    errors: ['try_later'],
  },
  requestPasswordReset: {
    summary: 'Mails a password reset code. The response is the same for every address.',
    method: 'POST',
    path: '/auth/password-reset/request',
    status: 202,
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: emptySchema,
    errors: ['try_later'],
  },
  resetPassword: {
    summary: 'Sets a new password with a reset code, ends all sessions and starts a new one.',
    method: 'POST',
    path: '/auth/password-reset/verify',
    access: 'public',
    carriesRefreshToken: true,
    input: z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema }),
    output: authResultSchema,
    errors: ['invalid_credentials', 'try_later'],
  },
  requestEmailConfirmation: {
    summary: "Mails a new code that confirms the caller's address.",
    method: 'POST',
    path: '/me/email-confirmation/request',
    status: 202,
    access: 'user',
    input: emptySchema,
    output: emptySchema,
    errors: ['try_later'],
  },
  confirmEmail: {
    summary: "Confirms the caller's address with the mailed code.",
    method: 'POST',
    path: '/me/email-confirmation/verify',
    access: 'user',
    input: z.object({ code: codeSchema }),
    output: userSchema,
    errors: ['invalid_credentials', 'try_later'],
  },
  getProfile: {
    summary: "Returns the caller's user record.",
    method: 'GET',
    path: '/me',
    access: 'session',
    input: emptySchema,
    output: userSchema,
  },
  updateProfile: {
    summary: "Changes the caller's profile.",
    method: 'PATCH',
    path: '/me',
    access: 'user',
    input: z.object({
      displayName: nameSchema.optional(),
      photoUrl: mediaUrlSchema.nullable().optional(),
      plate: plateSchema.nullable().optional(),
    }),
    output: userSchema,
    errors: ['media_unavailable'],
  },
} as const satisfies EndpointTable;

export interface AccountEvents {
  /** The user record or the set of the user's sessions changed. */
  'account:changed': Record<string, never>;
}

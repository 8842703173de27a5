import type { RequestInput } from '@lintel/core/contract/api';
import { t } from 'i18next';
import { showToast } from '../stores/toast';
import { callApi } from './client/api';
import { saveSession, saveUser } from './client/session';
import type { EventHandlers } from './client/socket';
import type { LocalFile } from './files';
import { defineOutboxKind, useOutboxItems, type OutboxItem } from './outbox/queue';

export async function signUp(input: RequestInput<'signUp'>): Promise<void> {
  await saveSession(await callApi('signUp', input));
}

export async function signInWithPassword(input: RequestInput<'signInWithPassword'>): Promise<void> {
  await saveSession(await callApi('signInWithPassword', input));
}

export async function requestSignInCode(email: string): Promise<void> {
  await callApi('requestSignInCode', { email });
}

export async function signInWithCode(input: RequestInput<'signInWithCode'>): Promise<void> {
  await saveSession(await callApi('signInWithCode', input));
}

export async function requestPasswordReset(email: string): Promise<void> {
  await callApi('requestPasswordReset', { email });
}

export async function resetPassword(input: RequestInput<'resetPassword'>): Promise<void> {
  await saveSession(await callApi('resetPassword', input));
}

export async function requestEmailConfirmation(): Promise<void> {
  await callApi('requestEmailConfirmation', {});
}

export async function confirmEmail(input: RequestInput<'confirmEmail'>): Promise<void> {
  await saveUser(await callApi('confirmEmail', input));
}

export async function updateProfile(input: RequestInput<'updateProfile'>): Promise<void> {
  await saveUser(await callApi('updateProfile', input));
}

const profilePhotoOutbox = defineOutboxKind<null>({
  name: 'profile-photo',
  purpose: 'photo',
  sendItem: async ({ fileUrls: [photoUrl] }) => {
    await updateProfile({ photoUrl });
    showToast(t('profile.photo.saved'));
  },
});

export function queueProfilePhoto(photo: LocalFile): void {
  profilePhotoOutbox.enqueue({ buildingId: null, payload: null, files: [photo] });
}

export function useQueuedProfilePhoto(): OutboxItem | undefined {
  return useOutboxItems(profilePhotoOutbox, null).at(-1);
}

export async function reloadUser(): Promise<void> {
  await saveUser(await callApi('getProfile', {}));
}

export const accountEventHandlers: EventHandlers = { 'account:changed': reloadUser };

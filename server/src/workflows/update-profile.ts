import type { UserRecord } from '@lintel/core/contract/accounts';
import type { ParsedInput } from '@lintel/core/contract/api';
import type { UserCaller } from '@lintel/core/contract/handlers';
import type { ServerContext, Transaction } from '../context';
import { runTransaction } from '../db/transaction';
import { profilePhotoAttachment } from '../domains/accounts/attachments';
import { serializeUser, updateUser } from '../domains/accounts/queries';
import type { UserRow } from '../domains/accounts/tables';
import { setAttachments } from '../domains/media/operations/attach-media';
import { listUserMemberships } from '../domains/members/queries';
import { targetManagers, targetUsers } from '../socket/audience';

/** Updates a user, and tells their other devices and the managers who list them. */
export async function saveUserChanges(
  { db, publishEvent }: Transaction,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const user = await updateUser(db, userId, changes);
  publishEvent(targetUsers([userId]), 'account:changed', {});
  for (const { buildingId } of await listUserMemberships(db, userId)) {
    publishEvent(targetManagers(buildingId), 'members:changed', { buildingId });
  }
  return user;
}

export function updateProfile(
  context: ServerContext,
  { userId }: UserCaller,
  { displayName, photoUrl, plate }: ParsedInput<'updateProfile'>,
): Promise<UserRecord> {
  return runTransaction(context, async (transaction) => {
    // This locks the user's row, so concurrent photo changes apply one after the other.
    const user = await saveUserChanges(transaction, userId, {
      displayName,
      photoUrl,
      plate: plate === '' ? null : plate,
    });
    if (photoUrl !== undefined) {
      await setAttachments(transaction, profilePhotoAttachment, {
        recordId: userId,
        buildingId: null,
        userId,
        urls: photoUrl ? [photoUrl] : [],
      });
    }
    return serializeUser(user);
  });
}

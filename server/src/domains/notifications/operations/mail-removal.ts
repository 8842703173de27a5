import { idSchema } from '@lintel/core/contract/schemas';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import { renderMail } from '../../../mail/render-mail';
import type { JobType } from '../../../queue/job';
import { getUser } from '../../accounts/queries';
import { getBuildingName } from '../../buildings/queries';
import { composeRejectionMail, composeRemovalMail } from '../../members/mail';
import type { MembershipKey } from '../../members/queries';
import { listRecipients } from '../queries/recipients';

interface Removal extends MembershipKey {
  wasPending: boolean;
}

/** A former member has no inbox for the building, so this mail has no notification. */
export const mailRemovalJob: JobType<Removal> = {
  name: 'mail_removal',
  payloadSchema: z.object({ buildingId: idSchema, userId: idSchema, wasPending: z.boolean() }),
};

/** Sends nothing if the person has asked to join again in the meantime. */
export async function mailRemoval(
  { db, mailer }: ServerContext,
  { buildingId, userId, wasPending }: Removal,
): Promise<void> {
  const [recipient] = await listRecipients(db, 'membership', {
    buildingId,
    to: [userId],
    isRemoved: true,
  });
  if (!recipient?.email) return;

  const composeMail = wasPending ? composeRejectionMail : composeRemovalMail;
  const user = await getUser(db, userId);
  await mailer.send(renderMail(user.email, composeMail(await getBuildingName(db, buildingId))));
}

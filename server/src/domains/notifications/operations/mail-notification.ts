import type { ServerContext } from '../../../context';
import { renderMail } from '../../../mail/render-mail';
import { getUser } from '../../accounts/queries';
import { composeNotificationMail } from '../mail';
import { findNotification, type NotificationKey } from '../queries/inbox';
import { listRecipients } from '../queries/recipients';

/** A retry can come hours later, so membership, deletion and settings are checked again. */
export async function mailNotification(
  { db, mailer, config }: ServerContext,
  key: NotificationKey,
): Promise<void> {
  const notification = await findNotification(db, key);
  if (!notification) return;

  const { category, buildingId } = notification;
  const [recipient] = await listRecipients(db, category, { buildingId, to: [key.userId] });
  if (!recipient?.email) return;

  const user = await getUser(db, key.userId);
  await mailer.send(renderMail(user.email, composeNotificationMail(notification, config.appUrl)));
}

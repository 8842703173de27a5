import type { InboxNotification } from '@lintel/core/contract/notifications';
import { getTemplateValues } from '@lintel/core/notifications/text';
import { t } from 'i18next';
import { formatDate, formatTime } from './format-time';

export function describeNotification(notification: InboxNotification): {
  title: string;
  body: string;
} {
  const values = getTemplateValues(notification, {
    formatDate: (date) => formatDate(date, 'shortDate'),
    formatTime,
  });
  // A newer server can send a kind that this version of the app does not know.
  const translatePart = (part: 'title' | 'body'): string =>
    t(
      [`notifications.kinds.${notification.kind}.${part}`, `notifications.unknownKind.${part}`],
      values,
    );
  return { title: translatePart('title'), body: translatePart('body') };
}

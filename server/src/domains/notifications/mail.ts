import type { NotificationRecord } from '@lintel/core/contract/notifications';
import {
  getTemplateValues,
  notificationTexts,
  type TextLocale,
} from '@lintel/core/notifications/text';
import { createInstance } from 'i18next';
import type { MailContent } from '../../mail/render-mail';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: { notifications: { kinds: notificationTexts } } } },
  initAsync: false,
  // `renderMail` escapes the result.
  interpolation: { escapeValue: false },
});

const MAIL_LOCALE: TextLocale = {
  formatDate: (date) =>
    new Date(date).toLocaleDateString('en-GB', {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
  formatTime: (instant, timeZone) =>
    instant.toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone }),
};

export function composeNotificationMail(
  notification: NotificationRecord,
  appUrl: string,
): MailContent {
  const values = getTemplateValues(notification, MAIL_LOCALE);
  const title = i18n.t(`notifications.kinds.${notification.kind}.title`, values);
  return {
    subject: title,
    heading: title,
    paragraphs: [i18n.t(`notifications.kinds.${notification.kind}.body`, values)],
    link: { label: 'Open in Lintel', url: `${appUrl}/notifications/${notification.id}` },
    footer: `You get this e-mail as a member of ${notification.buildingName}. To choose which ones you get, open More, then Notification settings.`,
  };
}

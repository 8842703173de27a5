import { DELETED_USER_NAME } from '../contract/deletion';
import type { InboxNotification } from '../contract/notifications';
import { getLocalDate, type LocalDate } from '../rules/building-time';
import type { NotificationFacts } from './kind';
import { KIND_NAMES, notificationKinds, type NotificationKindName } from './registry';

/** The English templates of every kind, as an i18next resource. The key `body` covers its plurals. */
export const notificationTexts = Object.fromEntries(
  KIND_NAMES.map((name) => [name, notificationKinds[name].text]),
) as Record<NotificationKindName, { title: string; body: string }>;

/** The parts of a text that depend on the reader's locale. */
export interface TextLocale {
  formatDate(date: LocalDate): string;
  formatTime(instant: Date, timeZone: string): string;
}

type TextSource = Pick<
  InboxNotification,
  'facts' | 'actorName' | 'buildingName' | 'timezone' | 'count'
>;

function formatTimeValues({ facts, timezone }: TextSource, locale: TextLocale): NotificationFacts {
  if (!facts.start) return {};
  const bounds = facts.end ? [facts.start, facts.end] : [facts.start];
  return {
    date: locale.formatDate(getLocalDate(new Date(facts.start), timezone)),
    time: bounds.map((instant) => locale.formatTime(new Date(instant), timezone)).join('–'),
  };
}

/** The values that the notification's templates interpolate. */
export function getTemplateValues(
  notification: TextSource,
  locale: TextLocale,
): NotificationFacts & { count: number } {
  return {
    ...notification.facts,
    ...formatTimeValues(notification, locale),
    actor: notification.actorName ?? DELETED_USER_NAME,
    building: notification.buildingName,
    count: notification.count,
    // i18next appends a context to the key, which selects `body_note`.
    context: notification.facts.note ? 'note' : '',
  };
}

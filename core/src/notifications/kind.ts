import type { NotificationCategory } from './categories';

/**
 * Ids, ISO instants and the building's own labels. Never a person's name or private text: erasure
 * and message deletion do not look here. The exception is `note`, which the actor wrote to the
 * recipient and which is erased with either of them.
 */
export type NotificationFacts = Record<string, string | number>;

/**
 * i18next templates, shared by the app and by mail. They can use each fact, `actor`, `building` and
 * `count`; with a `start` fact also `date` and `time`, which is a range if there is an `end` fact.
 * `body_note` replaces `body` while there is a `note` fact.
 */
type NotificationText = { title: string } & (
  { body: string; body_note?: string } | { body_one: string; body_other: string }
);

export interface NotificationKind<Facts = NotificationFacts> {
  category: NotificationCategory;
  /** Only a manager can open its subject. That is implied for the categories of "managing". */
  isForManagers?: true;
  text: NotificationText;
  /** The URL, below the app's base path, of the screen that the notification opens. */
  getPath(facts: Facts): string;
}

export function defineNotificationKind<Facts extends NotificationFacts = Record<string, never>>(
  kind: NotificationKind<Facts>,
): NotificationKind<Facts> {
  return kind;
}

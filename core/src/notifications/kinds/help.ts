import { REOPEN_WINDOW_DAYS } from '../../rules/help-status';
import type { NotificationKind } from '../kind';

/** `start` is the time at which the request was filed. */
type HelpFacts = { requestId: string; start: string };

function defineHelpKind(title: string, body: string): NotificationKind<HelpFacts> {
  return {
    category: 'helpRequests',
    text: { title, body },
    getPath: ({ requestId }) => `help/${requestId}`,
  };
}

function defineManagerHelpKind(title: string, body: string): NotificationKind<HelpFacts> {
  return { ...defineHelpKind(title, body), isForManagers: true };
}

export const helpNotificationKinds = {
  help_requested: defineManagerHelpKind(
    'New help request',
    '{{actor}} asked for help in {{building}}.',
  ),
  help_reopened: defineManagerHelpKind(
    'A help request was reopened',
    '{{actor}} still needs help with their request of {{date}}.',
  ),
  help_in_progress: defineHelpKind(
    'Your help request is in progress',
    'Work has started on your request of {{date}}.',
  ),
  help_resolved: defineHelpKind(
    'Your help request is resolved',
    `{{actor}} resolved your request of {{date}}. You can reopen it for ${REOPEN_WINDOW_DAYS} days.`,
  ),
  help_closed: defineHelpKind(
    'Your help request is closed',
    'Your request of {{date}} is now closed.',
  ),
  help_requester_deleted: defineManagerHelpKind(
    'An open help request will lose its text',
    'The sender of the request of {{date}}, {{time}} is deleting their account.',
  ),
};

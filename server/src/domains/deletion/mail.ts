import type { DataCategory } from '@lintel/core/contract/deletion';
import { groupDataCounts, type CategoryCount } from '@lintel/core/rules/deletion-rules';
import type { MailContent } from '../../mail/render-mail';
import type { ErasureReceiptRow } from './tables';

type Noun = [singular: string, plural: string];

const NOUN_BY_CATEGORY: Record<DataCategory, Noun> = {
  devices: ['signed-in device', 'signed-in devices'],
  upcomingBookings: ['upcoming booking', 'upcoming bookings'],
  waitingListEntries: ['place on a waiting list', 'places on waiting lists'],
  openServiceRequests: ['open service request', 'open service requests'],
  calendarFeeds: ['calendar link', 'calendar links'],
  memberships: ['building membership', 'building memberships'],
  photos: ['photo', 'photos'],
  notifications: ['notification', 'notifications'],
  bookingTitles: ['booking title', 'booking titles'],
  helpRequests: ['help request description', 'help request descriptions'],
  serviceRequests: ['service request', 'service requests'],
  feedbackComments: ['feedback comment', 'feedback comments'],
  messages: ['message', 'messages'],
  pastBookings: ['past booking', 'past bookings'],
  ratings: ['rating', 'ratings'],
  publications: ['news post or document', 'news posts and documents'],
};

const ERASED_BUILDING_NOUN: Noun = [
  'building that had no other member',
  'buildings that had no other member',
];

const listFormat = new Intl.ListFormat('en-GB');

function formatCount(count: number, [singular, plural]: Noun): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function formatCategoryCount({ category, count }: CategoryCount): string {
  return formatCount(count, NOUN_BY_CATEGORY[category]);
}

function formatInstant(instant: Date, timeZone: string): string {
  const format = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone,
  });
  return `${format.format(instant)} (${timeZone})`;
}

export function composeConfirmationMail(
  eraseAt: Date,
  timezone: string,
  appUrl: string,
): MailContent {
  return {
    subject: 'Your Lintel data will be erased',
    heading: 'We received your deletion request',
    paragraphs: [
      `Your account and personal data will be erased on ${formatInstant(eraseAt, timezone)}. We will e-mail you a receipt.`,
      'You are already signed out on every device and hidden from your buildings, and your upcoming bookings and open service requests are cancelled.',
      'Until then you can sign in to keep your account, download your data or have it erased at once.',
    ],
    link: { label: 'Open Lintel', url: appUrl },
    footer:
      "If you didn't ask for this, sign in, choose “Keep my account” and change your password.",
  };
}

export function composeReceiptMail(receipt: ErasureReceiptRow): MailContent {
  const { erased, kept } = groupDataCounts(receipt.counts, receipt.eraseMessages);
  const erasedItems = [
    'your profile',
    'e-mail address',
    'settings',
    ...erased.map(formatCategoryCount),
  ];
  if (receipt.erasedBuildingCount > 0) {
    erasedItems.push(formatCount(receipt.erasedBuildingCount, ERASED_BUILDING_NOUN));
  }
  const paragraphs = [
    `Your Lintel account was erased on ${formatInstant(receipt.erasedAt, receipt.timezone)}.`,
    `Erased: ${listFormat.format(erasedItems)}.`,
  ];
  if (kept.length > 0) {
    paragraphs.push(
      `Kept, with no link to you: ${listFormat.format(kept.map(formatCategoryCount))}.`,
    );
  }
  return {
    subject: 'Your Lintel data has been erased',
    heading: 'Your data has been erased',
    paragraphs,
    footer:
      'This is our last e-mail: your address is deleted as it is sent. You can sign up again at any time.',
  };
}

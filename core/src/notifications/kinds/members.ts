import { defineNotificationKind } from '../kind';

export const memberNotificationKinds = {
  membership_approved: defineNotificationKind({
    category: 'membership',
    text: {
      title: 'Welcome to {{building}}',
      body: 'Your request to join was approved.',
    },
    getPath: () => '',
  }),
  member_promoted: defineNotificationKind({
    category: 'membership',
    text: {
      title: "You're now a manager",
      body: 'You can approve members and set up {{building}} in Admin.',
    },
    getPath: () => 'admin',
  }),
  member_demoted: defineNotificationKind({
    category: 'membership',
    text: {
      title: "You're no longer a manager",
      body: 'You stay a member of {{building}}, and your bookings stay too.',
    },
    getPath: () => '',
  }),
  join_requested: defineNotificationKind({
    category: 'joinRequests',
    text: {
      title: 'New request to join',
      body_one: '{{actor}} asked to join {{building}}.',
      body_other: '{{count}} people asked to join {{building}}, most recently {{actor}}.',
    },
    getPath: () => 'admin/members?status=pending',
  }),
};

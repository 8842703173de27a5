import { CLOSURE_REASON_TEXTS } from '@lintel/core/rules/closures';

export const closures = {
  status: { ...CLOSURE_REASON_TEXTS, outside_hours: 'Outside opening hours' },
};

export const closureErrors = {
  hold_conflict:
    "It's booked or closed during that time, so it can't be held. Pick another one, or another time.",
  outside_opening_hours: "The building isn't open at that time",
  resource_closed: "That's closed at this time",
  time_zone_conflict: 'In that time zone, someone would have two parking bookings on one day.',
  weekly_parking_limit: 'No parking days left that week',
};

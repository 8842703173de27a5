import { definePeriodicJob, type JobHandler } from '../../queue/job';
import { serveDueWaitlists } from './operations/building-transaction';
import { extendDueSeries } from './operations/extend-series';
import { sendDueReminders, sendDueRenewalOffers } from './operations/reminders';

export const bookingJobs: JobHandler[] = [
  definePeriodicJob('serve_waitlists', 1, serveDueWaitlists),
  definePeriodicJob('send_booking_reminders', 1, sendDueReminders),
  definePeriodicJob('send_renewal_offers', 15, sendDueRenewalOffers),
  // Midnight falls on a quarter-hour in every time zone.
  definePeriodicJob('extend_booking_series', 15, extendDueSeries),
];

import { definePeriodicJob, type JobHandler } from '../../queue/job';
import { serveDueWaitlists } from './operations/building-transaction';
import { extendDueSeries } from './operations/extend-series';

export const bookingJobs: JobHandler[] = [
  definePeriodicJob('serve_waitlists', 1, serveDueWaitlists),
  // Midnight falls on a quarter-hour in every time zone.
  definePeriodicJob('extend_booking_series', 15, extendDueSeries),
];

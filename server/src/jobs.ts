import { accountJobs } from './domains/accounts/jobs';
import { bookingJobs } from './domains/bookings/jobs';
import { deletionJobs } from './domains/deletion/jobs';
import { helpJobs } from './domains/help/jobs';
import { mediaJobs } from './domains/media/jobs';
import { notificationJobs } from './domains/notifications/jobs';
import { definePeriodicJob, type JobHandler } from './queue/job';
import { deleteExpiredRateLimits } from './rate-limits/counters';

export const jobHandlers: JobHandler[] = [
  definePeriodicJob('delete_expired_rate_limits', 30, deleteExpiredRateLimits),
  ...accountJobs,
  ...notificationJobs,
  ...mediaJobs,
  ...bookingJobs,
  ...deletionJobs,
  ...helpJobs,
];

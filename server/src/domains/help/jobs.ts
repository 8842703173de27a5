import { definePeriodicJob, type JobHandler } from '../../queue/job';
import { closeExpiredRequests } from './operations/update-request';

export const helpJobs: JobHandler[] = [
  definePeriodicJob('close_help_requests', 5, closeExpiredRequests),
];

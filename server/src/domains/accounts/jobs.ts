import { defineJobHandler, definePeriodicJob, type JobHandler } from '../../queue/job';
import { deleteExpiredCodes } from './operations/code-attempts';
import { deleteExpiredSessions } from './operations/sessions';
import { sendCode, sendCodeJob } from './operations/verification-codes';

export const accountJobs: JobHandler[] = [
  defineJobHandler(sendCodeJob, sendCode),
  definePeriodicJob('delete_expired_codes', 15, deleteExpiredCodes),
  definePeriodicJob('delete_expired_sessions', 15, deleteExpiredSessions),
];

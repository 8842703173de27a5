import { defineJobHandler, definePeriodicJob, type JobHandler } from '../../queue/job';
import { eraseDueAccounts } from '../../workflows/deletion/erase-account';
import { recordCommittedRequest, requestDeletion } from '../../workflows/deletion/request-deletion';
import { eraseDueAccountsJob, fileRequestJob, recordRequestJob } from './job-types';
import {
  deleteUnsentReceipts,
  sendConfirmation,
  sendConfirmationJob,
  sendReceipt,
  sendReceiptJob,
} from './operations/send-mail';

export const deletionJobs: JobHandler[] = [
  definePeriodicJob(eraseDueAccountsJob.name, 1, eraseDueAccounts),
  definePeriodicJob('delete_unsent_receipts', 15, deleteUnsentReceipts),
  defineJobHandler(sendConfirmationJob, sendConfirmation),
  defineJobHandler(sendReceiptJob, sendReceipt),
  defineJobHandler(recordRequestJob, (context, { userId }) =>
    recordCommittedRequest(context, userId),
  ),
  defineJobHandler(fileRequestJob, async (context, { userId, eraseMessages }) => {
    await requestDeletion(context, { userId }, { eraseMessages, successors: [] });
  }),
];

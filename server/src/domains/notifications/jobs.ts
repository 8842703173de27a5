import { defineJobHandler, definePeriodicJob, type JobHandler } from '../../queue/job';
import { deleteExpiredNotifications } from './operations/inbox';
import { mailNotification } from './operations/mail-notification';
import { mailRemoval, mailRemovalJob } from './operations/mail-removal';
import { mailNotificationJob } from './operations/send-notification';

export const notificationJobs: JobHandler[] = [
  defineJobHandler(mailNotificationJob, mailNotification),
  defineJobHandler(mailRemovalJob, mailRemoval),
  definePeriodicJob('delete_expired_notifications', 30, deleteExpiredNotifications),
];

import { defineJobHandler, definePeriodicJob, type JobHandler } from '../../queue/job';
import { deleteExpiredNotifications } from './operations/inbox';
import { mailNotification } from './operations/mail-notification';
import { mailNotificationJob } from './operations/send-notification';

export const notificationJobs: JobHandler[] = [
  defineJobHandler(mailNotificationJob, mailNotification),
  definePeriodicJob('delete_expired_notifications', 30, deleteExpiredNotifications),
];

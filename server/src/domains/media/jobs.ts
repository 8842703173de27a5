import { defineJobHandler, definePeriodicJob, type JobHandler } from '../../queue/job';
import { deleteDiscardedMedia, deleteDiscardedMediaJob } from './operations/delete-media';
import { sweepMedia } from './operations/sweep-media';

export const mediaJobs: JobHandler[] = [
  defineJobHandler(deleteDiscardedMediaJob, deleteDiscardedMedia),
  definePeriodicJob('sweep_media', 30, sweepMedia),
];

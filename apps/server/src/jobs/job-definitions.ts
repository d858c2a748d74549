import {
  ERASE_ACCOUNT_JOB,
  REVOKE_APPLE_TOKEN_JOB,
  SEND_DELETION_MAIL_JOB,
} from '../modules/account-deletion/account-deletion-jobs.ts';
import {DELETE_EXPIRED_SESSIONS_JOB} from '../modules/auth/sessions.ts';
import {DECAY_POPULARITY_JOB} from '../modules/feed/popularity-job.ts';
import {DELETE_EXPIRED_IMPORTS_JOB, READ_IMPORT_JOB} from '../modules/imports/import-jobs.ts';
import {PRUNE_PHOTO_FILES_JOB} from '../modules/photos/photo-jobs.ts';
import type {JobDefinition} from './job-queue.ts';

export const JOB_DEFINITIONS: readonly JobDefinition[] = [
  DECAY_POPULARITY_JOB,
  DELETE_EXPIRED_IMPORTS_JOB,
  DELETE_EXPIRED_SESSIONS_JOB,
  ERASE_ACCOUNT_JOB,
  PRUNE_PHOTO_FILES_JOB,
  READ_IMPORT_JOB,
  REVOKE_APPLE_TOKEN_JOB,
  SEND_DELETION_MAIL_JOB,
];

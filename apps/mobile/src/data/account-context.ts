import type {ErrorCode} from '@viewing-notes/domain/api/errors';
import type {HttpClient} from './api/http-client.ts';
import type {Emitter} from './create-emitter.ts';
import type {Database} from './database/database.ts';
import type {PhotoFiles} from './photos/photo-files.ts';

/** The resources that the stores and the sync steps of one account share. */
export interface AccountContext {
  userId: string;
  database: Database;
  http: HttpClient;
  photoFiles: PhotoFiles;
  rejections: Emitter<ErrorCode>;
}

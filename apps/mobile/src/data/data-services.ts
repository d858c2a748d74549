import type {
  CrashReportService,
  IdentityService,
  ImageCacheService,
  NetworkService,
  ShareService,
} from '../platform/device-services.ts';
import type {DatabaseService, FileService, SecretService} from '../platform/storage-services.ts';

/** The part of `PlatformServices` that this layer uses. Importing that type would pull React Native's globals in. */
export interface DataServices {
  apiBaseUrl: string;
  crashReports: CrashReportService;
  databases: DatabaseService;
  files: FileService;
  identity: IdentityService;
  imageCache: ImageCacheService;
  network: NetworkService;
  secrets: SecretService;
  sharing: ShareService;
}

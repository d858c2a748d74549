import type {
  CrashReportService,
  DialogService,
  FacilityService,
  HapticService,
  IdentityService,
  ImageCacheService,
  ImagePickerService,
  LinkService,
  LocaleService,
  LocationService,
  NetworkService,
  ShareService,
  ToastService,
} from './device-services.ts';
import type {PlatformComponents} from './platform-components.ts';
import type {DatabaseService, FileService, SecretService} from './storage-services.ts';

/** Everything that the app needs from the device. An entry point builds it and passes it to `<App>`. */
export interface PlatformServices {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  components: PlatformComponents;
  crashReports: CrashReportService;
  databases: DatabaseService;
  dialogs: DialogService;
  facilities: FacilityService;
  files: FileService;
  haptics: HapticService;
  identity: IdentityService;
  imageCache: ImageCacheService;
  imagePicker: ImagePickerService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  network: NetworkService;
  secrets: SecretService;
  sharing: ShareService;
  toasts: ToastService;
}

import type {AuthProvider, SessionRequest} from '@viewing-notes/domain/api/users';
import type {FacilityDataset} from '@viewing-notes/domain/facilities/facility';
import type {Location} from '@viewing-notes/domain/geography/location';

export type Unsubscribe = () => void;

export interface IdentityService {
  /** Resolves with null when the user cancels, and rejects when the provider fails. */
  requestCredential(provider: AuthProvider): Promise<SessionRequest | null>;
  /** Clears the provider's cached account, so that the next sign-in offers a choice. */
  signOut(provider: AuthProvider): Promise<void>;
  /** Removes the app from the connections of the user's provider account. Call it before `signOut`. */
  revokeAccess(provider: AuthProvider): Promise<void>;
}

export interface NetworkService {
  fetch(url: string, options: RequestInit): Promise<Response>;
  /** True unless the API is known to be unreachable. */
  isOnline(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
}

export type ImageSource = 'camera' | 'gallery';

export interface ImagePickerRequest {
  source: ImageSource;
  maxCount: number;
  /** A photo is reduced to MAX_PHOTO_EDGE_LENGTH. An ad keeps the resolution that its text needs. */
  purpose: 'photo' | 'ad';
}

export type ImagePickerResult =
  /** `uris` are temporary files. */
  {status: 'picked'; uris: string[]} | {status: 'cancelled'} | {status: 'denied'} | {status: 'unavailable'};

export interface ImagePickerService {
  /** Rejects when a picked image cannot be read, as with an iCloud photo while the phone is offline. */
  pickImages(request: ImagePickerRequest): Promise<ImagePickerResult>;
}

export interface ImageCacheService {
  clearImageCache(): Promise<void>;
}

export type LocationResult =
  {status: 'found'; location: Location; accuracyMeters: number} | {status: 'denied'} | {status: 'unavailable'};

export interface LocationService {
  /** Requests the permission if necessary. Works without a network connection. */
  getCurrentLocation(): Promise<LocationResult>;
}

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves with false when the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface ToastService {
  showToast(message: string, kind: 'success' | 'error' | 'info'): void;
}

export interface HapticService {
  triggerImpact(): void;
}

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** Opens the system share sheet. Dismissing the sheet is not an error. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  /** Shares `content` as a temporary UTF-8 file. */
  shareFile(file: {fileName: string; mimeType: string; content: string}): Promise<void>;
  /** Deletes the temporary files of `shareFile`. */
  deleteSharedFiles(): Promise<void>;
}

export interface LocaleService {
  /** The device's preferred BCP 47 language tags, the most preferred first. */
  getLanguageTags(): string[];
}

export interface CrashReportService {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

export interface FacilityService {
  /** Loads the dataset on the first call, so that startup does not pay for it. */
  loadDataset(): FacilityDataset;
  /** False when the dataset covers only a small area, which the Nearby section then states. */
  isNationwide: boolean;
}

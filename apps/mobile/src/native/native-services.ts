import type {PlatformServices} from '../platform/platform-services.ts';
import {CachedImage} from './cached-image.tsx';
import {createDatabaseService} from './databases.ts';
import {DatePicker} from './date-picker.tsx';
import {createDialogService} from './dialogs.ts';
import {createFileService} from './files.ts';
import {createHapticService} from './haptics.ts';
import {createImageCacheService} from './image-cache.ts';
import {createImagePickerService} from './image-picker.ts';
import {createLinkService} from './links.ts';
import {createLocaleService} from './locale.ts';
import {createLocationService} from './location.ts';
import {createNetworkService} from './network.ts';
import {createSecretService} from './secrets.ts';
import {createShareService} from './sharing.ts';
import {SignInButton} from './sign-in-button.tsx';
import {createToastService} from './toasts.ts';

type EntryPointServices = Pick<PlatformServices, 'apiBaseUrl' | 'crashReports' | 'facilities' | 'identity'>;

/** Adds the adapters that are the same in release and debug builds to those that the entry point chooses. */
export function createNativeServices(entryPointServices: EntryPointServices): PlatformServices {
  return {
    ...entryPointServices,
    components: {CachedImage, DatePicker, SignInButton},
    databases: createDatabaseService(),
    dialogs: createDialogService(),
    files: createFileService(),
    haptics: createHapticService(),
    imageCache: createImageCacheService(),
    imagePicker: createImagePickerService(),
    links: createLinkService(),
    locale: createLocaleService(),
    location: createLocationService(),
    network: createNetworkService(entryPointServices.apiBaseUrl),
    secrets: createSecretService(),
    sharing: createShareService(),
    toasts: createToastService(),
  };
}

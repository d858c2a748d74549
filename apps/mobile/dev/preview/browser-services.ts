/// <reference types="vite/client" />
import debounce from 'lodash/debounce.js';
import type {
  FacilityService,
  ImagePickerRequest,
  ImagePickerResult,
  LocationResult,
  NetworkService,
  ShareService,
} from '../../src/platform/device-services.ts';
import type {PlatformServices} from '../../src/platform/platform-services.ts';
import {createFakeIdentityService} from '../fake-identity.ts';
import {browserComponents, clearImageCache} from './browser-components.tsx';
import {browserSecrets, createBrowserDatabases, createBrowserFiles} from './browser-storage.ts';

const TOAST_DURATION_MS = 3000;

const toastElement = document.getElementById('toast')!;
const hideToast = debounce(() => toastElement.replaceChildren(), TOAST_DURATION_MS);

function showToast(message: string): void {
  toastElement.textContent = message;
  hideToast();
}

const network: NetworkService = {
  fetch: (url, options) => fetch(url, options),
  isOnline: () => navigator.onLine,
  subscribe(onChange) {
    const controller = new AbortController();
    window.addEventListener('online', onChange, {signal: controller.signal});
    window.addEventListener('offline', onChange, {signal: controller.signal});
    return () => controller.abort();
  },
};

const sharing: ShareService = {
  shareText: async (text) => window.alert(text),
  async shareFile({fileName, mimeType, content}) {
    const href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: fileName}).click();
  },
  deleteSharedFiles: async () => {},
};

function pickImages({maxCount}: ImagePickerRequest): Promise<ImagePickerResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve({status: 'picked', uris: Array.from(input.files ?? [], (file) => URL.createObjectURL(file))});
    input.oncancel = () => resolve({status: 'cancelled'});
    input.click();
  });
}

function getCurrentLocation(): Promise<LocationResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({coords: {latitude, longitude, accuracy}}) =>
        resolve({status: 'found', location: {latitude, longitude}, accuracyMeters: accuracy}),
      (error) => resolve({status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
    ),
  );
}

async function loadFacilities(): Promise<FacilityService> {
  const response = await fetch(new URL('../../generated/dev-facilities.json', import.meta.url));
  const {dataset, isNationwide} = await response.json();
  return {loadDataset: () => dataset, isNationwide};
}

/** `?user=NAME` in the page's URL selects the account that the sign-in buttons open. */
export async function createBrowserServices(): Promise<PlatformServices> {
  return {
    apiBaseUrl: import.meta.env.VITE_API_BASE_URL,
    components: browserComponents,
    crashReports: {setUserId: () => {}, reportError: console.error},
    databases: await createBrowserDatabases(),
    dialogs: {requestConfirmation: async ({title, message = ''}) => window.confirm(`${title}\n\n${message}`)},
    facilities: await loadFacilities(),
    files: await createBrowserFiles(),
    haptics: {triggerImpact: () => {}},
    identity: createFakeIdentityService(new URLSearchParams(window.location.search).get('user') ?? undefined),
    imageCache: {clearImageCache},
    imagePicker: {pickImages},
    links: {
      openUrl: async (url) => void window.open(url),
      openSettings: async () => showToast("Use the browser's site settings"),
    },
    locale: {getLanguageTags: () => [...navigator.languages]},
    location: {getCurrentLocation},
    network,
    secrets: browserSecrets,
    sharing,
    toasts: {showToast},
  };
}

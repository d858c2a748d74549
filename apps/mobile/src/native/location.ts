import Geolocation, {type GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';
import type {LocationResult, LocationService} from '../platform/device-services.ts';

const TIMEOUT_MS = 20_000;
/** An older fix can be from the previous viewing. */
const MAX_FIX_AGE_MS = 60_000;
/** The accuracy of Wi-Fi positioning, which is the best available indoors. */
const TARGET_ACCURACY_METERS = 65;
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0, interval: 1000, maximumAge: MAX_FIX_AGE_MS};

type Coordinates = GeolocationResponse['coords'];

/**
 * Resolves with the first fix within TARGET_ACCURACY_METERS, or with the most accurate one at the timeout.
 * The library's getCurrentPosition is unsuitable: with Play services it ignores its `timeout` option.
 */
function waitForCoordinates(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    let bestCoordinates: Coordinates | null = null;
    const timer = setTimeout(stopWatching, TIMEOUT_MS);
    // There is no error callback, because providers report "unavailable" while they are still acquiring a fix.
    const watchId = Geolocation.watchPosition(recordFix, undefined, WATCH_OPTIONS);

    function recordFix({coords, timestamp}: GeolocationResponse): void {
      if (Date.now() - timestamp > MAX_FIX_AGE_MS) {
        return;
      }
      if (bestCoordinates === null || coords.accuracy <= bestCoordinates.accuracy) {
        bestCoordinates = coords;
      }
      if (coords.accuracy <= TARGET_ACCURACY_METERS) {
        stopWatching();
      }
    }

    function stopWatching(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(bestCoordinates);
    }
  });
}

async function getCurrentLocation(): Promise<LocationResult> {
  // Android requires both permissions in one request, and the user may grant only the coarse one.
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
  const statuses = Object.values(await requestMultiple(permissions));
  if (!statuses.includes('granted')) {
    return {status: statuses.includes('unavailable') ? 'unavailable' : 'denied'};
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The library uses the platform's LocationManager on a device without Play services.
    locationProvider: 'playServices',
  });
  const coordinates = await waitForCoordinates();
  if (coordinates === null) {
    return {status: 'unavailable'};
  }
  const {latitude, longitude, accuracy} = coordinates;
  return {status: 'found', location: {latitude, longitude}, accuracyMeters: accuracy};
}

export function createLocationService(): LocationService {
  return {getCurrentLocation};
}

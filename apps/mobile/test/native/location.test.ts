import Geolocation from '@react-native-community/geolocation';
import {requestMultiple} from 'react-native-permissions';
import {createLocationService} from '../../src/native/location.ts';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({PERMISSIONS: {IOS: {}, ANDROID: {}}, requestMultiple: jest.fn()}));

const WATCH_ID = 1000;

/** Requests the location while the provider delivers `fixes` at intervals of one second. */
async function requestLocation(fixes) {
  Geolocation.watchPosition.mockImplementation((onFix) => {
    fixes.forEach(({accuracy, ageMs = 0}, index) => {
      const coords = {latitude: 25.04, longitude: 121.56, accuracy};
      setTimeout(() => onFix({coords, timestamp: Date.now() - ageMs}), index * 1000);
    });
    return WATCH_ID;
  });
  const result = createLocationService().getCurrentLocation();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  requestMultiple.mockResolvedValue({fine: 'granted'});
});

afterEach(() => jest.useRealTimers());

test('returns the first fix that is accurate enough', async () => {
  expect(await requestLocation([{accuracy: 900}, {accuracy: 30}, {accuracy: 5}])).toEqual({
    status: 'found',
    location: {latitude: 25.04, longitude: 121.56},
    accuracyMeters: 30,
  });
});

test('returns the most accurate fix at the timeout', async () => {
  expect(await requestLocation([{accuracy: 900}, {accuracy: 120}, {accuracy: 400}])).toMatchObject({
    accuracyMeters: 120,
  });
});

test('ignores a cached fix from an earlier viewing', async () => {
  expect(await requestLocation([{accuracy: 5, ageMs: 600_000}, {accuracy: 40}])).toMatchObject({accuracyMeters: 40});
});

test('is unavailable when no fix arrives', async () => {
  expect(await requestLocation([])).toEqual({status: 'unavailable'});
});

test('stops the location updates at the timeout', async () => {
  await requestLocation([]);

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});

test.each(['denied', 'blocked'])('is denied when the permission is %s', async (permissionStatus) => {
  requestMultiple.mockResolvedValue({fine: permissionStatus});

  expect(await requestLocation([{accuracy: 5}])).toEqual({status: 'denied'});
});

test('works with the coarse permission alone', async () => {
  requestMultiple.mockResolvedValue({fine: 'denied', coarse: 'granted'});

  expect(await requestLocation([{accuracy: 2000}])).toMatchObject({status: 'found', accuracyMeters: 2000});
});

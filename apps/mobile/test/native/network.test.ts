import NetInfo from '@react-native-community/netinfo';
import {createNetworkService} from '../../src/native/network.ts';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

const API_BASE_URL = 'https://api.example.com';

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

test('probes the health route of the API', () => {
  createNetworkService(API_BASE_URL);

  expect(NetInfo.configure.mock.lastCall).toMatchObject([
    {reachabilityUrl: 'https://api.example.com/health', useNativeReachability: false},
  ]);
});

test.each([
  [{isConnected: null, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: null}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false, isInternetReachable: null}, false],
])('maps %j to isOnline %s', (state, expected) => {
  const network = createNetworkService(API_BASE_URL);

  emitState(state);

  expect(network.isOnline()).toBe(expected);
});

test('notifies a subscriber only when isOnline changes', () => {
  const onChange = jest.fn();
  createNetworkService(API_BASE_URL).subscribe(onChange);

  emitState({isConnected: true, isInternetReachable: true});
  emitState({isConnected: true, isInternetReachable: false});
  emitState({isConnected: false, isInternetReachable: false});

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('is online when the API answers on a network that Android has not validated', async () => {
  const network = createNetworkService(API_BASE_URL);
  const [{reachabilityTest}] = NetInfo.configure.mock.lastCall;
  emitState({isConnected: true, isInternetReachable: false});

  await reachabilityTest({status: 200});

  expect(network.isOnline()).toBe(true);
});

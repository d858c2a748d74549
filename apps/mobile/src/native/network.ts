import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkService} from '../platform/device-services.ts';

const MIN_SERVER_ERROR_STATUS = 500;

export function createNetworkService(apiBaseUrl: string): NetworkService {
  const listeners = new Set<() => void>();
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status < MIN_SERVER_ERROR_STATUS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener((state) => {
    const wasOnline = isOnline;
    // Both fields are null until they have been determined.
    isOnline = state.isConnected !== false && state.isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      listeners.forEach((listener) => listener());
    }
  });
  // iOS delivers no connectivity events to a suspended app.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    fetch: (url, options) => fetch(url, options),
    isOnline: () => isOnline,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkService} from '../platform/device-services.ts';

const MIN_SERVER_ERROR_STATUS = 500;

export function createNetworkService(apiBaseUrl: string): NetworkService {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function setOnline(newIsOnline: boolean): void {
    if (newIsOnline !== isOnline) {
      isOnline = newIsOnline;
      listeners.forEach((listener) => listener());
    }
  }

  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'GET',
    // Despite useNativeReachability, Android's events carry the result of the system's own probe. When that one fails
    // and this one keeps succeeding, NetInfo sends no further event.
    async reachabilityTest(response) {
      setOnline(response.status < MIN_SERVER_ERROR_STATUS);
      return isOnline;
    },
    useNativeReachability: false,
  });
  // Both fields are null until they have been determined.
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false && state.isInternetReachable !== false));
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

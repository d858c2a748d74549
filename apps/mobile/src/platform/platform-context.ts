import {createContext, useContext, useSyncExternalStore} from 'react';
import type {PlatformServices} from './platform-services.ts';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (services === null) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return services;
}

export function useIsOnline(): boolean {
  const {network} = usePlatform();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

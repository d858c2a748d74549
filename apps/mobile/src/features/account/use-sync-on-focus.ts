import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAccount} from './account-context.ts';

/** Syncs whenever the screen comes into view, so that it shows what other users and devices have changed. */
export function useSyncOnFocus(): void {
  const {sync} = useAccount();
  useFocusEffect(useCallback(() => void sync.syncNow(), [sync]));
}

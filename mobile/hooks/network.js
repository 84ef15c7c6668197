import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns true while the phone is on any network, with or without internet access. */
export function useIsConnected() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

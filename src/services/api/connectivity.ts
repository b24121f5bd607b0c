import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getHealth } from './generated';
import { API_URL } from './http-client';

const PROBE_INTERVAL_MS = 5000;

// NetInfo's default reachability check contacts a third party.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.ok,
});

/** The HTTP client's interceptor sets the online state from the result. */
function probeServer(): void {
  void getHealth({ throwOnError: false, timeout: PROBE_INTERVAL_MS });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Reports network changes and returns from the background to the query client. Mount it once. */
export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!onlineManager.isOnline()) probeServer();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, []);

  useEffect(() => {
    if (isOnline) return;
    const interval = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline]);
}

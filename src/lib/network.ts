import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

// React Query's managers are the app's one source for "online" and "in front". A browser feeds them itself.
if (Platform.OS !== 'web') {
  // Only `isConnected` is read, so the reachability probe, which polls a Google URL, is turned off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS sends no network events to a suspended app, so the last known state may be stale.
    if (state === 'active') void NetInfo.refresh();
  });
} else {
  onlineManager.setOnline(navigator.onLine);
}

export const isOnline = () => onlineManager.isOnline();

export const onConnectionChange = (listener: () => void) => onlineManager.subscribe(listener);

/** Calls back when the network returns or the app comes to the front. Returns the way to stop. */
export function onResume(listener: () => void): () => void {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((resumed) => resumed && listener()),
  );
  return () => stops.forEach((stop) => stop());
}

/** Waits before another try, but no longer than until the app resumes. */
export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      stop();
      resolve();
    };
    const timer = setTimeout(finish, ms);
    const stop = onResume(finish);
  });
}

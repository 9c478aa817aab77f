import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useNetworkStore(state => state.isOnline);
}

/** Feeds connectivity and foregrounding into the store and react-query. Returns a disposer. */
export function watchNetwork(): () => void {
  // The sync engine's own requests show whether the server answers, so NetInfo polls no address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    useNetworkStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  const subscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

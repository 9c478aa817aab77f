import { QueryClientProvider } from '@tanstack/react-query';
import React, { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from './adapters/AdaptersContext';
import type { DeviceAdapters } from './adapters/types';
import { httpClient } from './api/client';
import { queryClient } from './api/queryClient';
import { ConfirmationHost } from './components/confirmation';
import { showErrorToast, ToastHost } from './components/toast';
import { colors, paperTheme } from './constants/theme';
import './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { UserSession } from './navigation/UserSession';
import { DisplayNameScreen } from './screens/auth/DisplayNameScreen';
import { SignInScreen } from './screens/auth/SignInScreen';
import { watchNetwork } from './stores/network';
import { restoreSession, useSessionStore } from './stores/session';

interface AppProps {
  adapters: DeviceAdapters;
  serverUrl: string;
}

export function App({ adapters, serverUrl }: AppProps) {
  useEffect(() => {
    httpClient.defaults.baseURL = serverUrl;
    restoreSession(adapters.keychain).catch(showErrorToast);
    return watchNetwork();
  }, [adapters, serverUrl]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={paperTheme}>
              <StatusBar barStyle="dark-content" />
              <SessionGate />
              <ConfirmationHost />
              <ToastHost />
            </PaperProvider>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SessionGate() {
  const { isRestored, user, isExpired } = useSessionStore();
  if (!isRestored) {
    return null;
  }
  if (!user || (isExpired && !user.displayName)) {
    return <SignInScreen />;
  }
  if (!user.displayName) {
    return <DisplayNameScreen />;
  }
  return (
    <UserSession key={user.id} user={user}>
      <RootNavigator />
    </UserSession>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.surface },
});

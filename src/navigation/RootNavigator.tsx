import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useEffect, useState } from 'react';
import { useEvents } from '../api/events';
import { navigationTheme } from '../constants/theme';
import { AccountScreen } from '../screens/account/AccountScreen';
import { SessionRenewalScreen } from '../screens/auth/SignInScreen';
import { NewEventScreen } from '../screens/eventSetup/NewEventScreen';
import { useSessionStore } from '../stores/session';
import { EventNavigator } from './EventNavigator';
import { EventTabs } from './EventTabs';
import { renderLazyScreen } from './LazyScreen';
import { buildRestoredState, storeOpenScanner } from './scannerRestoration';
import type { RootStackParams } from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

/** An expired session never interrupts a queue at the door: these screens show a notice instead. */
const UNINTERRUPTED_ROUTES = ['Scanner', 'WalkIn', 'LeadScanner'];

export function RootNavigator() {
  const navigation = useNavigationContainerRef();
  const isExpired = useSessionStore(state => state.isExpired);
  const events = useEvents().data;
  const [initialState] = useState(() => buildRestoredState(events));

  useEffect(() => {
    if (isExpired && !UNINTERRUPTED_ROUTES.includes(navigation.getCurrentRoute()?.name ?? '')) {
      navigation.navigate('SignIn');
    }
  }, [isExpired, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      initialState={initialState}
      onStateChange={storeOpenScanner}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderLazyScreen}>
        <Stack.Screen name="Events" component={EventTabs} />
        <Stack.Screen name="Event" component={EventNavigator} />
        <Stack.Screen name="NewEvent" component={NewEventScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen
          name="SignIn"
          component={SessionRenewalScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

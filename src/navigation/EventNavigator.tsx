import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { type ComponentType, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../api/events';
import type { Event } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { PushBanner } from '../push/PushBanner';
import { PushGatewayContext } from '../push/PushGateway';
import { SocketPushGateway } from '../push/SocketPushGateway';
import { AgendaUpdater } from '../screens/agenda/AgendaUpdater';
import { EventContext, EventSocketContext } from './EventContext';
import { eventScreens } from './eventScreens';
import { renderLazyScreen } from './LazyScreen';
import type { RootScreenProps } from './types';
import { useEventConnection } from './useEventConnection';

const Stack = createNativeStackNavigator();

/** The stack of one event. It provides the event, its socket and the push gateway to its screens. */
export function EventNavigator({ route }: RootScreenProps<'Event'>) {
  const event = useEvents().data?.find(({ id }) => id === route.params.eventId);
  return event ? <EventStack key={event.id} event={event} /> : <EventUnavailableScreen />;
}

function EventStack({ event }: { event: Event }) {
  const navigation = useNavigation<RootScreenProps<'Event'>['navigation']>();
  const socket = useEventConnection(event);
  const pushGateway = useMemo(() => new SocketPushGateway(socket), [socket]);
  const homeRouteName = event.role === 'sponsor_rep' ? 'LeadScanner' : 'EventHub';
  const [initialRouteName] = useState(homeRouteName);

  // A member who becomes a sponsor rep, or the reverse, has no access to the open screens.
  useEffect(() => {
    if (homeRouteName !== initialRouteName) {
      navigation.replace('Event', { eventId: event.id });
    }
  }, [event.id, homeRouteName, initialRouteName, navigation]);

  function openAnnouncements(): void {
    navigation.navigate('Event', {
      eventId: event.id,
      screen: 'Agenda',
      params: { tab: 'announcements' },
    });
  }

  return (
    <EventContext value={event}>
      <EventSocketContext value={socket}>
        <PushGatewayContext value={pushGateway}>
          <Stack.Navigator
            initialRouteName={initialRouteName}
            screenOptions={{ headerShown: false, freezeOnBlur: true }}
            screenLayout={renderLazyScreen}
          >
            {Object.entries(eventScreens).map(([name, { component, roles }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={
                  roles.includes(event.role) ? (component as ComponentType) : NoAccessScreen
                }
              />
            ))}
          </Stack.Navigator>
          <AgendaUpdater />
          <PushBanner onOpen={openAnnouncements} />
        </PushGatewayContext>
      </EventSocketContext>
    </EventContext>
  );
}

function NoAccessScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        icon="lock"
        title={t('common.noAccessTitle')}
        message={t('common.noAccessMessage')}
      />
    </Screen>
  );
}

function EventUnavailableScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        icon="calendar-x"
        title={t('common.eventGoneTitle')}
        message={t('common.eventGoneMessage')}
      />
    </Screen>
  );
}

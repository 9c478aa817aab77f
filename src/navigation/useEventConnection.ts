import { useEffect, useMemo } from 'react';
import type { Socket } from 'socket.io-client';
import { hasErrorCode } from '../api/ApiError';
import { refreshEvent, removeStoredEvent } from '../api/events';
import { createEventSocket } from '../api/socket';
import type { Event } from '../api/types';
import { showErrorToast } from '../components/toast';
import { SYNC_INTERVAL_MS } from '../constants/timing';
import { TEAM_ROLES } from '../domain/events';
import { useIsOnline } from '../stores/network';
import { useSessionStore } from '../stores/session';
import { useSyncEngine } from '../sync/SyncEngineContext';

/** Keeps the open event and its attendee cache current, and returns the event's socket. */
export function useEventConnection({ id: eventId, role }: Event): Socket {
  const engine = useSyncEngine();
  const token = useSessionStore(state => (state.isExpired ? null : state.token));
  const isOnline = useIsOnline();
  const socket = useMemo(
    () => createEventSocket({ token: token ?? '', eventId }),
    [token, eventId],
  );

  useEffect(() => {
    if (TEAM_ROLES.includes(role)) {
      engine.openEvent(eventId).catch(showErrorToast);
    }
    return () => engine.closeEvent(eventId);
  }, [engine, eventId, role]);

  useEffect(() => {
    if (!isOnline || !token) {
      return;
    }

    async function refetchEvent(): Promise<void> {
      try {
        await refreshEvent(eventId);
      } catch (error) {
        // After any other failure the stored event stays, and the next interval tries again.
        if (hasErrorCode(error, 'event_not_found')) {
          removeStoredEvent(eventId);
        }
      }
    }

    function handleConnect(): void {
      void refetchEvent();
      void engine.syncNow();
    }

    function handleCounts(): void {
      engine.requestPull();
    }

    socket.on('connect', handleConnect).on('counts', handleCounts);
    socket.on('event:update', refetchEvent).on('access:revoked', refetchEvent).connect();
    const timer = setInterval(() => {
      void refetchEvent();
      // The client does not reconnect by itself after the server has closed or refused the socket.
      socket.connect();
    }, SYNC_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      socket.off('connect', handleConnect).off('counts', handleCounts);
      socket.off('event:update', refetchEvent).off('access:revoked', refetchEvent).disconnect();
    };
  }, [engine, eventId, isOnline, role, socket, token]);

  return socket;
}

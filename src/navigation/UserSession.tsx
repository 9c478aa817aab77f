import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import React, { type ReactNode, useEffect, useState } from 'react';
import { removeStoredEvent, useEvents } from '../api/events';
import { queryClient } from '../api/queryClient';
import { createSyncTransport } from '../api/syncTransport';
import type { User } from '../api/types';
import { ErrorState } from '../components/ErrorState';
import { showErrorToast } from '../components/toast';
import { getQueryCacheKey } from '../db/keys';
import { deviceStorage } from '../db/storage';
import { getEventStatus } from '../domain/events';
import { useNetworkStore } from '../stores/network';
import { useSessionStore } from '../stores/session';
import { SyncEngine } from '../sync/SyncEngine';
import { SyncEngineContext } from '../sync/SyncEngineContext';
import { UserContext } from './UserContext';

/** Loads one user's stored data and runs their sync engine. Give it the user's id as its key. */
export function UserSession({ user, children }: { user: User; children: ReactNode }) {
  const [engine] = useState(() => createEngine(user));
  const [loadResult, setLoadResult] = useState<{ error?: unknown } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    engine.state.author = { ...engine.state.author, user };
  }, [engine, user]);

  useEffect(() => {
    const persister = createAsyncStoragePersister({
      storage: deviceStorage,
      key: getQueryCacheKey(user.id),
    });
    const [stopPersisting, restoration] = persistQueryClient({
      queryClient,
      persister,
      maxAge: Infinity,
      dehydrateOptions: {
        // A failed refetch keeps its data, which must stay readable after a restart.
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
      },
    });
    Promise.all([engine.state.load(), restoration]).then(
      () => setLoadResult({}),
      error => setLoadResult({ error }),
    );

    return () => {
      stopPersisting();
      if (useSessionStore.getState().user?.id !== user.id) {
        queryClient.clear();
        Promise.all([persister.removeClient(), engine.state.deleteCachesExcept([])]).catch(
          showErrorToast,
        );
      }
    };
  }, [attemptCount, engine, user.id]);

  if (loadResult?.error) {
    return (
      <ErrorState error={loadResult.error} onRetry={() => setAttemptCount(attemptCount + 1)} />
    );
  }
  return (
    loadResult && (
      <UserContext value={user}>
        <SyncScope engine={engine}>{children}</SyncScope>
      </UserContext>
    )
  );
}

function SyncScope({ engine, children }: { engine: SyncEngine; children: ReactNode }) {
  const events = useEvents().data;
  const liveEventId = events?.find(
    event => event.role !== 'sponsor_rep' && getEventStatus(event, Date.now()) === 'live',
  )?.id;
  const eventIds = events
    ?.map(event => (event.role === 'sponsor_rep' || event.erasedAt ? '' : event.id))
    .join();

  useEffect(() => runWhileAuthorized(engine), [engine]);

  // The list loads while the user navigates to the scanner.
  useEffect(() => {
    if (liveEventId) {
      engine.state.loadCache(liveEventId).catch(showErrorToast);
    }
  }, [engine, liveEventId]);

  useEffect(() => {
    if (eventIds !== undefined) {
      engine.state.deleteCachesExcept(eventIds.split(',')).catch(showErrorToast);
    }
  }, [engine, eventIds]);

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}

function createEngine(user: User): SyncEngine {
  const { deviceId } = useSessionStore.getState();
  const transport = createSyncTransport(
    deviceId,
    () => useSessionStore.getState().user?.id === user.id,
  );
  return new SyncEngine({
    user,
    deviceId,
    storage: deviceStorage,
    transport,
    onAccessLost: removeStoredEvent,
  });
}

/** Runs the engine while the phone is online with a valid session. Returns a disposer. */
function runWhileAuthorized(engine: SyncEngine): () => void {
  function updateEngine(): void {
    const { user, isExpired } = useSessionStore.getState();
    const isOwnSession = user?.id === engine.state.author.user.id && !isExpired;
    if (isOwnSession && useNetworkStore.getState().isOnline) {
      void engine.start();
    } else {
      engine.stop();
    }
  }

  updateEngine();
  const disposers = [
    useSessionStore.subscribe(updateEngine),
    useNetworkStore.subscribe(updateEngine),
    focusManager.subscribe(isFocused => isFocused && updateEngine()),
    () => engine.stop(),
  ];
  return () => disposers.forEach(dispose => dispose());
}

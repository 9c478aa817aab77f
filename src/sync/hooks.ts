import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { type AttendanceCounts, countAttendance } from '../domain/attendance';
import { isFailed, type PendingOp } from '../domain/operations';
import type { AttendeeSnapshot } from '../domain/projection';
import { useEvent } from '../navigation/EventContext';
import { useIsOnline } from '../stores/network';
import { useSessionStore } from '../stores/session';
import type { EventState, LocalStateValues } from './LocalState';
import { useSyncEngine } from './SyncEngineContext';

const EMPTY_SNAPSHOT: AttendeeSnapshot = {
  attendees: [],
  findById: () => undefined,
  findByPassCode: () => undefined,
  attendeeIdByOperation: new Map(),
};

/** A covered screen keeps the values that it last showed, so that a scan renders only the scanner. */
function useLocalState<Value>(select: (values: LocalStateValues) => Value): Value {
  const { store } = useSyncEngine().state;
  const isFocused = useIsFocused();
  const frozenValues = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useStore(store, values => select(frozenValues ?? values));
}

function useEventState<Value>(select: (state: EventState | undefined) => Value): Value {
  const { id } = useEvent();
  return useLocalState(({ events }) => select(events[id]));
}

/** The open event's attendees as this phone knows them. It is empty for a sponsor rep. */
export function useAttendeeSnapshot(): AttendeeSnapshot {
  return useEventState(state => state?.snapshot ?? EMPTY_SNAPSHOT);
}

/** Whether the open event's attendee list has been downloaded to its end at least once. */
export function useIsListComplete(): boolean {
  return useEventState(state => state?.isComplete ?? false);
}

export function useLastSyncTime(): string | null {
  return useEventState(state => state?.syncedAt ?? null);
}

export function useAttendanceCounts(): AttendanceCounts {
  const event = useEvent();
  // Counting visits every attendee, so it waits until the scan's card is on screen.
  const attendees = useDeferredValue(useAttendeeSnapshot().attendees);
  return useMemo(() => countAttendance(event, attendees), [event, attendees]);
}

/** The user's queue for all events, oldest first. */
export function useQueuedOperations(): readonly PendingOp[] {
  return useLocalState(state => state.operations);
}

export interface SyncSummary {
  /** `unreachable`: the phone has a network, but the server does not answer. */
  connection: 'online' | 'offline' | 'unreachable' | 'expired';
  pendingCount: number;
  failedCount: number;
}

export function useSyncSummary(): SyncSummary {
  const operations = useQueuedOperations();
  const isOnline = useIsOnline();
  const isExpired = useSessionStore(state => state.isExpired);
  const isServerReachable = useStore(useSyncEngine().status, state => state.isServerReachable);
  const failedCount = operations.filter(isFailed).length;
  const counts = { pendingCount: operations.length - failedCount, failedCount };

  if (!isOnline) {
    return { connection: 'offline', ...counts };
  }
  if (isExpired) {
    return { connection: 'expired', ...counts };
  }
  return { connection: isServerReachable ? 'online' : 'unreachable', ...counts };
}

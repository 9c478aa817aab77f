import { useEffect, useMemo, useRef } from 'react';
import { useLeads } from '../../api/leads';
import { type LeadEntry, projectLeads } from '../../domain/leads';
import { isFailed } from '../../domain/operations';
import { useEvent } from '../../navigation/EventContext';
import { useQueuedOperations } from '../../sync/hooks';

/** The sponsor's leads, including those that are still in this phone's queue. */
export function useLeadEntries(): { query: ReturnType<typeof useLeads>; entries: LeadEntry[] } {
  const { id: eventId } = useEvent();
  const query = useLeads(eventId);
  const { data, refetch } = query;
  const queue = useQueuedOperations();
  const previousLength = useRef(queue.length);

  // The result of an uploaded operation holds no lead, so the list is fetched again.
  useEffect(() => {
    if (queue.length < previousLength.current) {
      void refetch();
    }
    previousLength.current = queue.length;
  }, [queue.length, refetch]);

  const entries = useMemo(
    () =>
      projectLeads(
        data?.leads ?? [],
        queue.filter(operation => operation.eventId === eventId && !isFailed(operation)),
      ),
    [data, eventId, queue],
  );
  return { query, entries };
}

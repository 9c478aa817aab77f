import { useEffect, useMemo, useRef, useState } from 'react';
import type { Attendee } from '../api/types';
import {
  buildSearchIndex,
  searchAttendees,
  searchAttendeesWithTypos,
  type SearchEntry,
} from '../domain/searchAttendees';
import { useAttendeeSnapshot } from '../sync/hooks';

const TYPO_SEARCH_DELAY_MS = 250;

interface AttendeeSearch {
  /** Sorted by name, without deleted attendees. An empty query matches everyone. */
  matches: Attendee[];
  /** Whether `matches` holds similar spellings, because nobody matched exactly. */
  isApproximate: boolean;
  /** Whether the search for similar spellings has yet to run. */
  isPending: boolean;
}

/** Searches the open event's cached attendees. */
export function useAttendeeSearch(query: string): AttendeeSearch {
  const { attendees } = useAttendeeSnapshot();
  const previousIndex = useRef<SearchEntry[]>([]);
  const index = useMemo(() => buildSearchIndex(attendees, previousIndex.current), [attendees]);
  const [settledQuery, setSettledQuery] = useState(query);

  useEffect(() => {
    previousIndex.current = index;
  }, [index]);

  useEffect(() => {
    const timer = setTimeout(() => setSettledQuery(query), TYPO_SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const exactMatches = useMemo(() => searchAttendees(index, query), [index, query]);
  const isApproximate = exactMatches.length === 0 && query.trim() !== '';
  const isPending = isApproximate && settledQuery !== query;
  const matches = useMemo(
    () => (isApproximate && !isPending ? searchAttendeesWithTypos(index, query) : exactMatches),
    [exactMatches, index, isApproximate, isPending, query],
  );
  return { matches, isApproximate, isPending };
}

import { useMemo } from 'react';
import { buildReview, countReviewItems, type Review } from '../../domain/review';
import { useEvent } from '../../navigation/EventContext';
import { useAttendeeSnapshot } from '../../sync/hooks';

export function useReview(): Review {
  const event = useEvent();
  const { attendees } = useAttendeeSnapshot();
  return useMemo(() => buildReview(event, attendees), [event, attendees]);
}

/** The number of items on the open event's Review screen. */
export function useReviewCount(): number {
  return countReviewItems(useReview());
}

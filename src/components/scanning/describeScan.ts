import { t } from 'i18next';
import type { Attendee, Event, ScanReason } from '../../api/types';
import { getFullName, listAdmissions } from '../../domain/attendees';
import { findTicketType, getOpeningTime } from '../../domain/events';
import { joinDetails } from '../../i18n/formatText';
import { formatDayAndTime, formatRecentTime } from '../../i18n/formatTime';
import type { ScanDecision } from '../../sync/door';
import { describeTicket } from '../AttendeeRow';
import type { ScanCardContent } from './ScanResultCard';

export interface ScanContext {
  event: Event;
  userId: string;
}

/** Returns the card for a decision, in the words that staff read at the door. */
export function describeDecision(decision: ScanDecision, context: ScanContext): ScanCardContent {
  const { reason, attendee } = decision;
  const { event } = context;
  const person = attendee && { name: getFullName(attendee), note: attendee.staffNote };

  if (reason === null) {
    const detail = attendee ? describeTicket(event, attendee) : '';
    return { tone: 'accepted', title: t('scanner.accepted'), detail, ...person };
  }
  if (reason === 'invalid') {
    return { tone: 'rejected', ...describeUnknownCode(decision, context) };
  }
  return {
    tone: reason === 'already_checked_in' ? 'duplicate' : 'rejected',
    title: t(`scanner.refusal.${reason}`),
    detail: describeRefusal(reason, attendee, context),
    ...person,
  };
}

/** Returns the card for a code that is refused before any pass is looked up. */
export function describeForeignCode(refusal: 'invalid' | 'wrong_event'): ScanCardContent {
  const key = refusal === 'invalid' ? 'notAPass' : 'wrongEvent';
  return { tone: 'rejected', title: t(`scanner.${key}`), detail: t(`scanner.${key}Detail`) };
}

function describeUnknownCode(
  { isDecidedByServer, listSyncedAt }: ScanDecision,
  { event }: ScanContext,
): Pick<ScanCardContent, 'title' | 'detail'> {
  if (isDecidedByServer) {
    return { title: t('scanner.refusal.invalid'), detail: t('scanner.invalidDetail') };
  }
  if (!listSyncedAt) {
    return { title: t('scanner.listIncomplete'), detail: t('scanner.listIncompleteDetail') };
  }
  const time = formatRecentTime(listSyncedAt, event.timeZone);
  return { title: t('scanner.notOnList'), detail: t('scanner.notOnListDetail', { time }) };
}

function describeRefusal(
  reason: Exclude<ScanReason, 'invalid'>,
  attendee: Attendee | undefined,
  { event, userId }: ScanContext,
): string {
  const ticketName = attendee && findTicketType(event, attendee.ticketTypeId)?.name;
  switch (reason) {
    case 'not_open':
      return event.status === 'draft'
        ? t('scanner.draftDetail')
        : t('scanner.opensDetail', {
            time: formatDayAndTime(getOpeningTime(event), event.timeZone),
          });
    case 'already_checked_in': {
      const [admission] = attendee ? listAdmissions(attendee) : [];
      const staffName =
        admission?.scannedBy === userId ? t('common.you') : admission?.scannedByName;
      return joinDetails(
        admission &&
          t('scanner.admittedAt', {
            time: formatRecentTime(admission.scannedAt, event.timeZone),
            name: staffName || t('scanner.staffMember'),
          }),
        ticketName,
      );
    }
    case 'closed':
    case 'pass_reissued':
      return t(`scanner.refusalDetail.${reason}`);
    default:
      return joinDetails(ticketName, t(`scanner.refusalDetail.${reason}`));
  }
}

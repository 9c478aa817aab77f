import { t } from 'i18next';
import type { AudienceFilter, Delivery, Message, MessagePreview } from '../../api/messages';
import type { Event } from '../../api/types';
import type { ChipProps } from '../../components/Chip';
import { findTicketType } from '../../domain/events';
import { formatDayAndTime, formatZoneName } from '../../i18n/formatTime';

const STATUS_TONES = {
  draft: 'neutral',
  scheduled: 'info',
  queued: 'accent',
  sending: 'accent',
  delayed: 'warning',
  sent: 'success',
  empty: 'neutral',
  failed: 'danger',
} as const;

function getDisplayStatus(message: Message, now: number): keyof typeof STATUS_TONES {
  if (message.status === 'scheduled' && Date.parse(message.scheduledAt) <= now) {
    return 'queued';
  }
  if (message.status === 'sending' && message.delayReason) {
    return 'delayed';
  }
  return message.status === 'sent' && message.sentCount === 0 ? 'empty' : message.status;
}

export function describeStatus(message: Message, now: number): ChipProps {
  const status = getDisplayStatus(message, now);
  return { label: t(`messages.status.${status}`), tone: STATUS_TONES[status] };
}

/** The time in the event's zone, which is named when the phone's clock shows another time. */
export function formatSendTime(instant: string, { timeZone }: Event): string {
  const text = formatDayAndTime(instant, timeZone);
  return text === formatDayAndTime(instant) ? text : `${text} ${formatZoneName(timeZone)}`;
}

export function describeOrigin(message: Message, event: Event): string {
  if (message.kind === 'transactional') {
    return t('messages.log.emailOrSms');
  }
  const isWaitingForPublish =
    message.status === 'draft' && Date.parse(message.scheduledAt) <= Date.now();
  return [
    t(`messages.channel.${message.channel}`),
    message.kind === 'automatic' && message.channel !== 'push' && t('messages.log.automatic'),
    !isWaitingForPublish && formatSendTime(message.startedAt ?? message.scheduledAt, event),
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface OutcomeCount {
  status: Delivery['status'];
  count: number;
}

/** Returns the number sent, then each other outcome that occurs. */
export function listOutcomeCounts(message: Message): OutcomeCount[] {
  const counts: OutcomeCount[] = [
    { status: 'sent', count: message.sentCount },
    { status: 'pending', count: message.pendingCount },
    { status: 'failed', count: message.failedCount },
    { status: 'skipped', count: message.skippedCount },
  ];
  return counts.filter(({ status, count }) => status === 'sent' || count > 0);
}

export function describeDelay(reason: NonNullable<Message['delayReason']>): string {
  const hasOwnText = reason === 'daily_limit' || reason === 'server_unavailable';
  return t(`messages.delay.${hasOwnText ? reason : 'other'}`);
}

export function describeAudience(filter: AudienceFilter, event: Event): string {
  const { statuses = [], ticketTypeIds = [], attendanceMode, hasAttended } = filter;
  const ticketNames = ticketTypeIds.map(
    id => findTicketType(event, id)?.name ?? t('messages.audience.deletedTicketType'),
  );
  const conditions = [
    statuses.map(status => t(`common.attendeeStatus.${status}`)).join(', '),
    ticketNames.join(', '),
    attendanceMode && t(`common.mode.${attendanceMode}`),
    hasAttended === true && t('messages.audience.attended'),
    hasAttended === false && t('messages.audience.notAttended'),
  ];
  return conditions.filter(Boolean).join(' · ') || t('messages.audience.everyone');
}

export function describeSegments({ segmentCount, isUnicode }: MessagePreview): string {
  const text = t('messages.composer.segments', { count: segmentCount });
  return isUnicode ? `${text} · ${t('messages.composer.unicode')}` : text;
}

import { t } from 'i18next';
import { object, type Schema, string } from 'yup';
import type { AudienceFilter, Message, MessagingSettings } from '../../../api/messages';
import type { Event, Schemas } from '../../../api/types';
import { buildRequiredRule } from '../../../components/form/rules';
import { convertToInstant, convertToWallTime } from '../../../domain/wallTime';

export type ComposerTemplate = Schemas['MessageTemplate']['template'];
export type MessageText = Required<Omit<Schemas['MessageInputRequest'], 'scheduledAt'>>;

export const MAX_SUBJECT_LENGTH = 200;
export const MAX_EMAIL_BODY_LENGTH = 10_000;
const MAX_SMS_BODY_LENGTH = 500;
const HOUR_MS = 3_600_000;

/** Each channel has its own body, so that switching channels loses no text. */
export interface ComposerValues {
  channel: MessageText['channel'];
  template: ComposerTemplate;
  subject: string;
  emailBody: string;
  smsBody: string;
  audienceFilter: AudienceFilter;
  isScheduled: boolean;
  /** A wall-clock time in the event's zone. */
  scheduledAt: string;
}

export function getTemplate(
  settings: MessagingSettings,
  name: Message['template'],
): Schemas['MessageTemplate'] {
  return settings.templates.find(({ template }) => template === name) ?? settings.templates[0]!;
}

export function getBodyField({ channel }: Pick<ComposerValues, 'channel'>) {
  return channel === 'sms' ? 'smsBody' : 'emailBody';
}

export function buildNewValues(
  template: Schemas['MessageTemplate'],
  event: Event,
  now: number,
): ComposerValues {
  const nextHour = Math.ceil((now + HOUR_MS / 4) / HOUR_MS) * HOUR_MS;
  const dayBefore = Date.parse(event.startsAt) - 24 * HOUR_MS;
  const suggestedTime = template.template === 'reminder' ? Math.max(dayBefore, nextHour) : nextHour;
  return {
    ...template,
    channel: 'email',
    isScheduled: false,
    scheduledAt: convertToWallTime(suggestedTime, event.timeZone),
  };
}

export function buildEditValues(
  template: Schemas['MessageTemplate'],
  event: Event,
  now: number,
  message: Message,
): ComposerValues {
  const channel = message.channel === 'sms' ? 'sms' : 'email';
  const isScheduled = Date.parse(message.scheduledAt) > now;
  return {
    ...buildNewValues(template, event, now),
    channel,
    subject: message.subject || template.subject,
    [getBodyField({ channel })]: message.body,
    audienceFilter: message.audienceFilter,
    isScheduled,
    ...(isScheduled && { scheduledAt: convertToWallTime(message.scheduledAt, event.timeZone) }),
  };
}

export function getMessageText(values: ComposerValues): MessageText {
  const { channel, template, audienceFilter } = values;
  const subject = channel === 'email' ? values.subject : '';
  return { channel, template, subject, body: values[getBodyField(values)], audienceFilter };
}

export function getScheduledInstant(values: ComposerValues, event: Event): string | null {
  return values.isScheduled ? convertToInstant(values.scheduledAt, event.timeZone) : null;
}

export function buildComposerSchema(): Schema {
  const buildTextRule = (channel: string, requiredMessage: string, count: number) =>
    string().when('channel', {
      is: channel,
      then: () =>
        buildRequiredRule(requiredMessage).max(count, t('messages.composer.tooLong', { count })),
    });
  return object({
    subject: buildTextRule('email', t('messages.composer.subjectRequired'), MAX_SUBJECT_LENGTH),
    emailBody: buildTextRule('email', t('messages.composer.bodyRequired'), MAX_EMAIL_BODY_LENGTH),
    smsBody: buildTextRule('sms', t('messages.composer.bodyRequired'), MAX_SMS_BODY_LENGTH),
  });
}

import { t } from 'i18next';
import React, { useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { Attendee, Event, TicketType } from '../../api/types';
import { Banner } from '../../components/Banner';
import { SelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { type Form, getFieldError } from '../../components/form/useForm';
import { findAttendeeByEmail, getFullName } from '../../domain/attendees';
import { countSeats, getSeatsLeft } from '../../domain/seats';
import { formatMoney } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { useAttendeeSnapshot } from '../../sync/hooks';
import type { AttendeeValues } from './attendeeValues';

/** The values belong to another person, so the phone must not offer its owner's. */
const INPUT_PROPS = {
  autoComplete: 'off',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

interface AttendeeFieldsProps {
  form: Form<AttendeeValues>;
  /** The attendee being edited, whose own email is not a duplicate. */
  attendeeId?: string;
  /** Defaults to all of the event's ticket types. */
  ticketTypes?: readonly TicketType[];
  emailHint?: string;
  /** Called when the user chooses the attendee who already has the typed email. */
  onOpenExisting(attendee: Attendee): void;
}

/** The name, email, phone, company and ticket type fields, for a Screen with `isForm`. */
export function AttendeeFields(props: AttendeeFieldsProps) {
  const { form, attendeeId, emailHint, onOpenExisting } = props;
  const event = useEvent();
  const { attendees } = useAttendeeSnapshot();
  const lastNameInput = useRef<TextInput>(null);
  const emailInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);
  const companyInput = useRef<TextInput>(null);
  const seatCounts = useMemo(() => countSeats(attendees), [attendees]);
  const email = form.values.email.trim();
  const existingAttendee = useMemo(() => findAttendeeByEmail(attendees, email), [attendees, email]);
  const ticketOptions = (props.ticketTypes ?? event.ticketTypes).map(ticketType => ({
    value: ticketType.id,
    label: ticketType.name,
    description: describeTicketType(event, ticketType, getSeatsLeft(event, ticketType, seatCounts)),
  }));

  return (
    <>
      <FormTextField
        {...INPUT_PROPS}
        form={form}
        name="firstName"
        label={t('attendees.firstName')}
        kind="name"
        maxLength={100}
        onSubmitEditing={() => lastNameInput.current?.focus()}
      />
      <FormTextField
        {...INPUT_PROPS}
        ref={lastNameInput}
        form={form}
        name="lastName"
        label={t('attendees.lastName')}
        kind="name"
        maxLength={100}
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <FormTextField
        {...INPUT_PROPS}
        ref={emailInput}
        form={form}
        name="email"
        label={t('attendees.email')}
        hint={emailHint}
        icon="mail"
        kind="email"
        maxLength={254}
        onSubmitEditing={() => phoneInput.current?.focus()}
      />
      {existingAttendee && existingAttendee.id !== attendeeId && !form.isSubmitting && (
        <Banner
          icon="user-check"
          message={t('attendees.knownEmail', { name: getFullName(existingAttendee) })}
          action={{
            label: t('attendees.openExisting', { name: existingAttendee.firstName }),
            onPress: () => onOpenExisting(existingAttendee),
          }}
        />
      )}
      <FormTextField
        {...INPUT_PROPS}
        ref={phoneInput}
        form={form}
        name="phone"
        label={t('attendees.phone')}
        icon="phone"
        kind="phone"
        maxLength={40}
        onSubmitEditing={() => companyInput.current?.focus()}
      />
      <FormTextField
        ref={companyInput}
        form={form}
        name="company"
        label={t('attendees.company')}
        autoComplete="off"
        kind="name"
        maxLength={120}
      />
      <SelectField
        label={t('attendees.ticketType')}
        icon="ticket"
        hint={ticketOptions.find(({ value }) => value === form.values.ticketTypeId)?.description}
        error={getFieldError(form, 'ticketTypeId')}
        options={ticketOptions}
        value={form.values.ticketTypeId}
        onChange={ticketTypeId => form.setFieldValue('ticketTypeId', ticketTypeId)}
      />
    </>
  );
}

/** As in "In person · €120 · 14 seats left". */
function describeTicketType(event: Event, ticketType: TicketType, seatsLeft: number): string {
  return joinDetails(
    event.format === 'hybrid' && t(`common.mode.${ticketType.attendanceMode}`),
    describePrice(ticketType),
    seatsLeft === 0 && t('attendees.noSeatsLeft'),
    seatsLeft > 0 && seatsLeft < Infinity && t('attendees.seatsLeft', { count: seatsLeft }),
  );
}

function describePrice({ isPriced, priceCents, currency }: TicketType): string {
  if (!isPriced) {
    return t('attendees.free');
  }
  // Staff receive no amounts.
  return priceCents === undefined ? t('attendees.priced') : formatMoney(priceCents, currency);
}

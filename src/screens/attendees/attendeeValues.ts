import { t } from 'i18next';
import { object, string } from 'yup';
import type { Attendee } from '../../api/types';
import { buildEmailRule, buildRequiredRule } from '../../components/form/rules';
import type { AttendeeChanges, NewAttendeeFields } from '../../sync/attendeeChanges';

/** The server reads the number in the event's country. This only catches typing errors offline. */
const PHONE_PATTERN = /^\D*(\d\D*){5,20}$/;

export interface AttendeeValues {
  firstName: string;
  lastName: string;
  email: string;
  phone: string;
  company: string;
  staffNote: string;
  ticketTypeId: string;
}

export function buildAttendeeSchema() {
  return object({
    firstName: buildRequiredRule(t('attendees.firstNameRequired')),
    email: buildEmailRule(),
    phone: string()
      .trim()
      .matches(PHONE_PATTERN, { message: t('errors.invalid_phone'), excludeEmptyString: true }),
  });
}

/** Returns the form values of `attendee`. A new attendee needs only a `ticketTypeId`. */
export function buildAttendeeValues(attendee: Partial<Attendee>): AttendeeValues {
  return {
    firstName: attendee.firstName ?? '',
    lastName: attendee.lastName ?? '',
    email: attendee.email ?? '',
    phone: attendee.phone ?? '',
    company: attendee.company ?? '',
    staffNote: attendee.staffNote ?? '',
    ticketTypeId: attendee.ticketTypeId ?? '',
  };
}

/** Returns the API's form of the values, without the ticket type. */
export function convertToFields(values: AttendeeValues): Required<NewAttendeeFields> {
  return {
    firstName: values.firstName.trim(),
    lastName: values.lastName.trim(),
    email: values.email.trim().toLowerCase() || null,
    phone: values.phone.trim() || null,
    company: values.company.trim() || null,
    staffNote: values.staffNote.trim(),
  };
}

/** Returns only the edited fields, so that two phones can edit different fields of one attendee. */
export function getChanges(initialValues: AttendeeValues, values: AttendeeValues): AttendeeChanges {
  const initialFields: Record<string, unknown> = convertToChanges(initialValues);
  return Object.fromEntries(
    Object.entries(convertToChanges(values)).filter(
      ([name, value]) => value !== initialFields[name],
    ),
  );
}

function convertToChanges(values: AttendeeValues): AttendeeChanges {
  return { ...convertToFields(values), ticketTypeId: values.ticketTypeId };
}

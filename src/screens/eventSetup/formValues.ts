import { addHours, differenceInWeeks, startOfHour } from 'date-fns';
import { millisecondsInWeek } from 'date-fns/constants';
import { t } from 'i18next';
import { v4 as generateUuid } from 'uuid';
import type { Coordinates } from '../../adapters/types';
import type { EventChanges } from '../../api/events';
import type { AttendanceMode, Event, EventFormat, Schemas } from '../../api/types';
import { offersMode } from '../../domain/events';
import { listModes } from '../../domain/formats';
import { convertToInstant, convertToWallTime } from '../../domain/wallTime';
import { formatPriceText, parsePriceText } from './priceText';

export interface TicketTypeValues {
  id: string;
  name: string;
  attendanceMode: AttendanceMode;
  price: string;
  quota: string;
  isPublic: boolean;
}

/** Times are wall-clock times in `timeZone`. An empty string stands for no value. */
export interface EventValues {
  name: string;
  description: string;
  format: EventFormat;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  venueName: string;
  venueAddress: string;
  pin: Coordinates | null;
  /** Null follows the country of `timeZone`. */
  countryCode: string | null;
  virtualUrl: string;
  capacity: string;
  currency: string;
  ticketTypes: TicketTypeValues[];
  /** Those that `format` does not allow. They are not saved, and return if the format does. */
  hiddenTicketTypes: TicketTypeValues[];
  passRule: Event['passRule'];
  checkInOpensMin: number;
  registrationEnabled: boolean;
}

export function buildTicketValues(attendanceMode: AttendanceMode, name = ''): TicketTypeValues {
  return { id: generateUuid(), name, attendanceMode, price: '', quota: '', isPublic: true };
}

export function buildNewValues(): EventValues {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const start = addHours(startOfHour(Date.now()), 1);
  return {
    name: '',
    description: '',
    format: 'in_person',
    startsAt: convertToWallTime(start.getTime(), timeZone),
    endsAt: convertToWallTime(addHours(start, 2).getTime(), timeZone),
    timeZone,
    venueName: '',
    venueAddress: '',
    pin: null,
    countryCode: null,
    virtualUrl: '',
    capacity: '',
    currency: '',
    ticketTypes: [buildDefaultTicketValues('in_person')],
    hiddenTicketTypes: [],
    passRule: 'single_use',
    checkInOpensMin: 60,
    registrationEnabled: false,
  };
}

export function convertEventToValues(event: Event): EventValues {
  const { venueLatitude: latitude, venueLongitude: longitude } = event;
  return {
    name: event.name,
    description: event.description,
    format: event.format,
    startsAt: convertToWallTime(event.startsAt, event.timeZone),
    endsAt: convertToWallTime(event.endsAt, event.timeZone),
    timeZone: event.timeZone,
    venueName: event.venueName ?? '',
    venueAddress: event.venueAddress ?? '',
    pin: latitude === null || longitude === null ? null : { latitude, longitude },
    countryCode: event.countryCode ?? '',
    virtualUrl: event.virtualUrl ?? '',
    capacity: String(event.capacity ?? ''),
    currency: event.ticketTypes.find(({ isPriced }) => isPriced)?.currency ?? '',
    ticketTypes: event.ticketTypes.map(ticketType => ({
      id: ticketType.id,
      name: ticketType.name,
      attendanceMode: ticketType.attendanceMode,
      price: formatPriceText(ticketType.priceCents ?? 0, ticketType.currency),
      quota: String(ticketType.quota ?? ''),
      isPublic: ticketType.isPublic,
    })),
    hiddenTicketTypes: [],
    passRule: event.passRule,
    checkInOpensMin: event.checkInOpensMin,
    registrationEnabled: event.registrationEnabled,
  };
}

/** The copy has the same weekday and times, in the first later week that has not passed. */
export function buildCopyValues(event: Event, now: number): EventValues {
  const values = convertEventToValues(event);
  const weekCount = Math.max(differenceInWeeks(now, event.startsAt), 0) + 1;
  const shiftMs = weekCount * millisecondsInWeek;
  return moveStart(values, formatWallMs(parseWallMs(values.startsAt) + shiftMs));
}

/** Moves the end with the start, so that the duration stays. */
export function moveStart(values: EventValues, startsAt: string): EventValues {
  const shiftMs = parseWallMs(startsAt) - parseWallMs(values.startsAt);
  return { ...values, startsAt, endsAt: formatWallMs(parseWallMs(values.endsAt) + shiftMs) };
}

/** Keeps the ticket types that `format` allows, and adds a free one for each mode with none. */
export function changeFormat(values: EventValues, format: EventFormat): EventValues {
  const allTypes = [...values.ticketTypes, ...values.hiddenTicketTypes];
  const allowedTypes = allTypes.filter(type => offersMode({ format }, type.attendanceMode));
  const addedTypes = listModes({ format })
    .filter(mode => !allowedTypes.some(type => type.attendanceMode === mode))
    .map(buildDefaultTicketValues);
  return {
    ...values,
    format,
    ticketTypes: [...allowedTypes, ...addedTypes],
    hiddenTicketTypes: allTypes.filter(type => !allowedTypes.includes(type)),
  };
}

/** Takes valid values. Fields that the format hides are cleared. */
export function convertValuesToInput(values: EventValues): Schemas['EventInputRequest'] {
  const venue = offersMode(values, 'in_person') ? values : null;
  return {
    name: values.name.trim(),
    description: values.description.trim(),
    format: values.format,
    startsAt: convertToInstant(values.startsAt, values.timeZone),
    endsAt: convertToInstant(values.endsAt, values.timeZone),
    timeZone: values.timeZone,
    venueName: venue?.venueName.trim() || null,
    venueAddress: venue?.venueAddress.trim() || null,
    venueLatitude: venue?.pin?.latitude ?? null,
    venueLongitude: venue?.pin?.longitude ?? null,
    countryCode: values.countryCode || null,
    virtualUrl: (offersMode(values, 'virtual') && values.virtualUrl.trim()) || null,
    capacity: parseLimit(values.capacity),
    passRule: values.passRule,
    checkInOpensMin: values.checkInOpensMin,
    registrationEnabled: values.registrationEnabled,
    ticketTypes: values.ticketTypes.map(({ name, price, quota, ...fields }) => ({
      ...fields,
      name: name.trim(),
      priceCents: parsePriceText(price, values.currency) ?? 0,
      currency: values.currency || undefined,
      quota: parseLimit(quota),
    })),
  };
}

/** Returns only the changed fields, so that a save keeps another organizer's edits of the rest. */
export function getChanges(initialValues: EventValues, values: EventValues): EventChanges {
  const initialInput: Record<string, unknown> = convertValuesToInput(initialValues);
  return Object.fromEntries(
    Object.entries(convertValuesToInput(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialInput[name]),
    ),
  );
}

function buildDefaultTicketValues(mode: AttendanceMode): TicketTypeValues {
  return buildTicketValues(mode, t(`eventSetup.defaultTicketName.${mode}`));
}

function parseLimit(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

function parseWallMs(wallTime: string): number {
  return Date.parse(`${wallTime}:00Z`);
}

function formatWallMs(wallMs: number): string {
  return convertToWallTime(wallMs, 'UTC');
}

import { subMinutes } from 'date-fns';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useHolidays } from '../../api/setupOptions';
import { Banner } from '../../components/Banner';
import { DateTimeField } from '../../components/form/DateTimeField';
import { getFieldError } from '../../components/form/useForm';
import { convertToInstant } from '../../domain/wallTime';
import { formatDayAndTime, formatShortDay } from '../../i18n/formatTime';
import { CountryField } from './CountryField';
import type { SectionProps } from './EventForm';
import { FormSection } from './FormSection';
import { type EventValues, moveStart } from './formValues';
import { TimeZoneField } from './TimeZoneField';
import { useCountryCode } from './useCountryCode';

const MAX_LISTED_HOLIDAYS = 5;

export function ScheduleSection({ form }: SectionProps) {
  const { t } = useTranslation();
  const { values } = form;
  const countryCode = useCountryCode(values);
  const start = convertToInstant(values.startsAt, values.timeZone);
  const phoneTime = formatDayAndTime(start);
  const isPhoneZone = phoneTime === formatDayAndTime(start, values.timeZone);

  return (
    <FormSection title={t('eventSetup.when')}>
      <TimeZoneField
        value={values.timeZone}
        instant={start}
        error={getFieldError(form, 'timeZone')}
        onChange={zone =>
          form.setValues({
            ...values,
            timeZone: zone.name,
            countryCode: values.countryCode === '' ? (zone.countryCode ?? '') : values.countryCode,
          })
        }
      />
      <DateTimeField
        label={t('eventSetup.fields.startsAt')}
        hint={isPhoneZone ? undefined : t('eventSetup.phoneTime', { time: phoneTime })}
        error={getFieldError(form, 'startsAt')}
        value={values.startsAt}
        onChange={startsAt => form.setValues(moveStart(values, startsAt))}
      />
      <DateTimeField
        label={t('eventSetup.fields.endsAt')}
        error={getFieldError(form, 'endsAt')}
        value={values.endsAt}
        onChange={endsAt => form.setFieldValue('endsAt', endsAt)}
      />
      <CountryField
        value={countryCode}
        error={getFieldError(form, 'countryCode')}
        onChange={code => form.setFieldValue('countryCode', code)}
      />
      <HolidayWarning values={values} />
    </FormSection>
  );
}

function HolidayWarning({ values }: { values: EventValues }) {
  const { t } = useTranslation();
  const { data: holidays } = useHolidays({
    countryCode: useCountryCode(values),
    firstDay: values.startsAt.slice(0, 10),
    // An event that ends at midnight has no part in the day that then begins.
    lastDay: subMinutes(`${values.endsAt}:00Z`, 1).toISOString().slice(0, 10),
  });
  if (!holidays?.length) {
    return null;
  }
  const lines = holidays
    .slice(0, MAX_LISTED_HOLIDAYS)
    .map(({ date, name }) => `${formatShortDay(date, 'UTC')}: ${name}`);
  return (
    <Banner
      icon="calendar-heart"
      title={t('eventSetup.holidayTitle', { count: holidays.length })}
      message={lines.join('\n')}
    />
  );
}

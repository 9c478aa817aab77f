import { t } from 'i18next';
import React from 'react';
import { SelectField } from '../../components/form/SelectField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { offersMode } from '../../domain/events';
import type { SectionProps } from './EventForm';
import { FormSection } from './FormSection';

const PASS_RULES = ['single_use', 'multi_use'] as const;
const OPENING_MINUTES = [0, 10, 15, 30, 60, 120, 240, 1440];

export function AdmissionSection({ form }: SectionProps) {
  const { values } = form;
  const hasVenue = offersMode(values, 'in_person');
  const openingMinutes = [...new Set([...OPENING_MINUTES, values.checkInOpensMin])];
  return (
    <FormSection title={t('eventSetup.admission')}>
      <SelectField
        label={hasVenue ? t('eventSetup.fields.checkInOpensMin') : t('eventSetup.joiningOpens')}
        icon="clock"
        hint={t('eventSetup.closingHint')}
        options={openingMinutes
          .sort((a, b) => a - b)
          .map(value => ({ value, label: describeOpening(value) }))}
        value={values.checkInOpensMin}
        onChange={minutes => form.setFieldValue('checkInOpensMin', minutes)}
      />
      {hasVenue && (
        <SelectField
          label={t('eventSetup.fields.passRule')}
          icon="ticket-check"
          hint={t(`eventSetup.passRuleHint.${values.passRule}`)}
          options={PASS_RULES.map(value => ({
            value,
            label: t(`eventSetup.passRule.${value}`),
            description: t(`eventSetup.passRuleHint.${value}`),
          }))}
          value={values.passRule}
          onChange={passRule => form.setFieldValue('passRule', passRule)}
        />
      )}
      <SwitchRow
        label={t('eventSetup.fields.registrationEnabled')}
        description={t('eventSetup.registrationHint')}
        value={values.registrationEnabled}
        isLast
        onChange={isEnabled => form.setFieldValue('registrationEnabled', isEnabled)}
      />
    </FormSection>
  );
}

function describeOpening(minuteCount: number): string {
  if (minuteCount === 0) {
    return t('eventSetup.opensAtStart');
  }
  return minuteCount % 60 === 0
    ? t('eventSetup.opensHoursBefore', { count: minuteCount / 60 })
    : t('eventSetup.opensMinutesBefore', { count: minuteCount });
}

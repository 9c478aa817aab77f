import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceChips, type Option } from '../../components/ChoiceChips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Sheet } from '../../components/Sheet';
import { useEvent } from '../../navigation/EventContext';
import { type AttendeeFilter, countCriteria } from './attendeeFilter';

const ATTENDANCES = ['attended', 'absent'] as const;
const MODES = ['in_person', 'virtual'] as const;
const FREE_STATUSES = ['invited', 'registered', 'cancelled'] as const;
const PRICED_STATUSES = ['invited', 'registered', 'paid', 'unpaid', 'cancelled'] as const;

interface FilterSheetProps {
  filter: AttendeeFilter;
  matchCount: number;
  onChange(filter: AttendeeFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, matchCount, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { format, ticketTypes } = useEvent();
  const statuses = ticketTypes.some(type => type.isPriced) ? PRICED_STATUSES : FREE_STATUSES;
  return (
    <Sheet
      title={t('attendees.filters')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('attendees.showMatches', { count: matchCount })} onPress={onClose} />
          <Button
            label={t('attendees.clearFilters')}
            variant="text"
            isDisabled={countCriteria(filter) === 0}
            onPress={() => onChange({})}
          />
        </>
      }
    >
      <Criterion
        label={t('attendees.status')}
        options={statuses.map(value => ({ value, label: t(`common.attendeeStatus.${value}`) }))}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <Criterion
        label={t('attendees.checkIn')}
        options={ATTENDANCES.map(value => ({ value, label: t(`attendees.attendance.${value}`) }))}
        value={filter.attendance}
        onChange={attendance => onChange({ ...filter, attendance })}
      />
      {ticketTypes.length > 1 && (
        <Criterion
          label={t('attendees.ticketType')}
          options={ticketTypes.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.ticketTypeId}
          onChange={ticketTypeId => onChange({ ...filter, ticketTypeId })}
        />
      )}
      {format === 'hybrid' && (
        <Criterion
          label={t('attendees.mode')}
          options={MODES.map(value => ({ value, label: t(`common.mode.${value}`) }))}
          value={filter.mode}
          onChange={mode => onChange({ ...filter, mode })}
        />
      )}
    </Sheet>
  );
}

interface CriterionProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function Criterion<Value>({ options, ...props }: CriterionProps<Value>) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={props.label}>
      <ChoiceChips<Value | undefined>
        {...props}
        options={[{ value: undefined, label: t('attendees.any') }, ...options]}
      />
    </FieldFrame>
  );
}

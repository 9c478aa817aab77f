import type { UseQueryResult } from '@tanstack/react-query';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AudienceFilter, MessagePreview } from '../../../api/messages';
import { Button } from '../../../components/Button';
import { ChoiceChip, ChoiceChips, type Option } from '../../../components/ChoiceChips';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { PickerField } from '../../../components/form/PickerField';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../constants/theme';
import { describeError } from '../../../i18n/describeError';
import { useEvent } from '../../../navigation/EventContext';
import { describeAudience } from '../describeMessage';

const STATUSES = ['invited', 'registered', 'paid', 'cancelled'] as const;
const MODES = ['in_person', 'virtual'] as const;

interface AudienceFieldProps {
  value: AudienceFilter;
  onChange(value: AudienceFilter): void;
  previewQuery: UseQueryResult<MessagePreview>;
}

export function AudienceField({ value, onChange, previewQuery }: AudienceFieldProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <View style={styles.field}>
      <PickerField
        label={t('messages.audience.title')}
        valueText={describeAudience(value, event)}
        onPress={() => setIsOpen(true)}
      />
      <AudienceCount query={previewQuery} />
      {isOpen && (
        <Sheet
          title={t('messages.audience.title')}
          onClose={closeSheet}
          footer={
            <>
              <AudienceCount query={previewQuery} />
              <Button label={t('common.done')} onPress={closeSheet} />
            </>
          }
        >
          <AudienceConditions value={value} onChange={onChange} />
        </Sheet>
      )}
    </View>
  );
}

function AudienceCount({ query }: { query: UseQueryResult<MessagePreview> }) {
  const { t } = useTranslation();

  function describeCount(): string {
    if (query.isPaused) {
      return t('messages.audience.countUnavailable');
    }
    if (query.data) {
      return t('messages.audience.recipients', { count: query.data.recipientCount });
    }
    return query.isError ? describeError(query.error) : t('messages.audience.counting');
  }

  return (
    <View aria-live="polite" style={styles.count}>
      <Icon name="users" size={18} color={colors.accentText} />
      <View style={styles.fill}>
        <Text variant="labelStrong">{describeCount()}</Text>
        {!query.isPaused &&
          query.data?.skipped.map(({ reason, count }) => (
            <Text key={reason} variant="detail" color={colors.textSecondary}>
              {t('messages.audience.skipped', { count, reason: t(`messages.reason.${reason}`) })}
            </Text>
          ))}
      </View>
    </View>
  );
}

function AudienceConditions({ value, onChange }: Omit<AudienceFieldProps, 'previewQuery'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const anyOption = { value: null, label: t('messages.audience.any') };
  const ticketOptions = event.ticketTypes.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <MultipleChoiceField
        label={t('messages.audience.status')}
        hint={value.statuses?.length ? undefined : t('messages.audience.statusHint')}
        options={STATUSES.map(status => ({
          value: status,
          label: t(`common.attendeeStatus.${status}`),
        }))}
        values={value.statuses}
        onChange={statuses => onChange({ ...value, statuses })}
      />
      <MultipleChoiceField
        label={t('messages.audience.ticketType')}
        options={ticketOptions}
        values={value.ticketTypeIds}
        onChange={ticketTypeIds => onChange({ ...value, ticketTypeIds })}
      />
      {event.format === 'hybrid' && (
        <FieldFrame label={t('messages.audience.mode')}>
          <ChoiceChips
            label={t('messages.audience.mode')}
            options={[
              anyOption,
              ...MODES.map(mode => ({ value: mode, label: t(`common.mode.${mode}`) })),
            ]}
            value={value.attendanceMode ?? null}
            onChange={attendanceMode => onChange({ ...value, attendanceMode })}
          />
        </FieldFrame>
      )}
      <FieldFrame label={t('messages.audience.attendance')}>
        <ChoiceChips
          label={t('messages.audience.attendance')}
          options={[
            anyOption,
            { value: true, label: t('messages.audience.attended') },
            { value: false, label: t('messages.audience.notAttended') },
          ]}
          value={value.hasAttended ?? null}
          onChange={hasAttended => onChange({ ...value, hasAttended })}
        />
      </FieldFrame>
    </>
  );
}

interface MultipleChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  /** An empty list means no condition. */
  values?: Value[];
  onChange(values: Value[]): void;
}

function MultipleChoiceField<Value extends string>(props: MultipleChoiceFieldProps<Value>) {
  const { label, hint, options, values = [], onChange } = props;
  const { t } = useTranslation();
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter(item => item !== value) : [...values, value]);
  return (
    <FieldFrame label={label} hint={hint}>
      <View role="group" aria-label={label} style={styles.chips}>
        <ChoiceChip
          role="checkbox"
          label={t('messages.audience.any')}
          isSelected={values.length === 0}
          onPress={() => onChange([])}
        />
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  fill: { flex: 1 },
  count: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.grid,
    borderRadius: radii.tile,
    backgroundColor: colors.accentWell,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

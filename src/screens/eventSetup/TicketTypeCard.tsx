import { setIn } from 'formik';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FORMAT_ICONS } from '../../components/EventChips';
import { SwitchRow } from '../../components/form/SwitchRow';
import { FormTextField } from '../../components/form/TextField';
import { IconWell } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { listModes } from '../../domain/formats';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { SectionProps } from './EventForm';
import type { TicketTypeValues } from './formValues';

interface TicketTypeCardProps extends SectionProps {
  ticketType: TicketTypeValues;
  index: number;
  currency: string;
}

export function TicketTypeCard({ form, ticketType, index, currency }: TicketTypeCardProps) {
  const { t } = useTranslation();
  const { values } = form;
  const path = `ticketTypes.${index}`;
  const otherTypes = values.ticketTypes.filter(({ id }) => id !== ticketType.id);
  const title = ticketType.name.trim() || t('eventSetup.newTicketType');
  const fieldStyle = useIsLargeText() ? styles.fullWidth : styles.fill;

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconWell name={FORMAT_ICONS[ticketType.attendanceMode]} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        {otherTypes.length > 0 && (
          <IconButton
            icon="trash-2"
            variant="plain"
            label={t('eventSetup.removeTicketType', { name: title })}
            onPress={() => form.setFieldValue('ticketTypes', otherTypes)}
          />
        )}
      </View>
      {values.format === 'hybrid' && (
        <ChoiceChips
          label={t('eventSetup.attendanceMode')}
          options={listModes(values).map(value => ({ value, label: t(`common.mode.${value}`) }))}
          value={ticketType.attendanceMode}
          onChange={mode => form.setFieldValue(`${path}.attendanceMode`, mode)}
        />
      )}
      <FormTextField
        form={form}
        name={`${path}.name`}
        label={t('eventSetup.ticketName')}
        maxLength={60}
      />
      <View style={styles.row}>
        <View style={fieldStyle}>
          <FormTextField
            form={form}
            name={`${path}.price`}
            kind="decimal"
            label={t('eventSetup.price', { currency })}
            placeholder={t('eventSetup.free')}
            // The first price fixes the currency, so that a new country does not change its meaning.
            onChangeText={price =>
              form.setValues(setIn({ ...values, currency }, `${path}.price`, price))
            }
          />
        </View>
        <View style={fieldStyle}>
          <FormTextField
            form={form}
            name={`${path}.quota`}
            kind="integer"
            label={t('eventSetup.quota')}
            placeholder={t('eventSetup.noLimit')}
          />
        </View>
      </View>
      <SwitchRow
        label={t('eventSetup.isPublic')}
        description={ticketType.isPublic ? undefined : t('eventSetup.isPublicOff')}
        value={ticketType.isPublic}
        isLast
        onChange={isPublic => form.setFieldValue(`${path}.isPublic`, isPublic)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.grid },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
});

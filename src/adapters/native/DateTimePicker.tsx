import React from 'react';
import { useTranslation } from 'react-i18next';
import DatePicker from 'react-native-date-picker';
import { colors } from '../../constants/theme';
import type { DateTimePickerProps } from '../types';

const WALL_TIME_LENGTH = 'yyyy-mm-ddThh:mm'.length;

/** Runs the picker in UTC, so that the phone's zone and its daylight-saving gaps have no effect. */
export function DateTimePicker({ title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { t } = useTranslation();
  return (
    <DatePicker
      modal
      open
      mode="datetime"
      theme="light"
      title={title}
      confirmText={t('common.done')}
      cancelText={t('common.cancel')}
      buttonColor={colors.accentText}
      dividerColor={colors.accent}
      date={new Date(`${value}:00Z`)}
      timeZoneOffsetInMinutes={0}
      onConfirm={date => onConfirm(date.toISOString().slice(0, WALL_TIME_LENGTH))}
      onCancel={onCancel}
    />
  );
}

import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Event, EventFormat } from '../api/types';
import { colors } from '../constants/theme';
import { getEventStatus } from '../domain/events';
import { useNow } from '../hooks/useNow';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export const FORMAT_ICONS: Record<EventFormat, IconName> = {
  in_person: 'map-pin',
  virtual: 'video',
  hybrid: 'monitor-smartphone',
};

export function EventStatusChip({ event }: { event: Event }) {
  const { t } = useTranslation();
  const status = getEventStatus(event, useNow());
  const dotColor = status === 'live' ? colors.success : undefined;
  return <Chip tone="light" label={t(`common.status.${status}`)} dotColor={dotColor} />;
}

export function EventFormatChip({ format }: { format: EventFormat }) {
  const { t } = useTranslation();
  return <Chip tone="dark" icon={FORMAT_ICONS[format]} label={t(`common.format.${format}`)} />;
}

import React from 'react';
import { useTranslation } from 'react-i18next';
import type { CrmDelivery } from '../../api/crm';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../i18n/formatText';
import { formatDayAndTime } from '../../i18n/formatTime';

const TONES = {
  delivered: 'success',
  pending: 'neutral',
  retrying: 'warning',
  failed: 'danger',
} as const;

export function CrmDeliveryRow({ delivery, isLast }: { delivery: CrmDelivery; isLast: boolean }) {
  const { t } = useTranslation();
  const { type, recordCount: count, failureReason } = delivery;
  const status = delivery.status === 'pending' && failureReason ? 'retrying' : delivery.status;
  return (
    <ListRow
      title={t(type === 'leads.updated' ? 'crm.leads' : 'crm.attendees', { count })}
      subtitle={joinDetails(
        formatDayAndTime(delivery.deliveredAt ?? delivery.createdAt),
        failureReason && t(`crm.failure.${failureReason}`),
      )}
      trailing={<Chip label={t(`crm.status.${status}`)} tone={TONES[status]} />}
      isLast={isLast}
    />
  );
}

import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../api/reports';
import type { Schemas } from '../../api/types';
import { BarRow } from '../../components/charts/BarRow';
import { RingChart } from '../../components/charts/shares';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { offersMode } from '../../domain/events';
import { formatCount, formatPercent } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { CardGroup, MODE_COLORS, NoData, ReportCard } from './ReportCard';
import { useEventPhase } from './useEventPhase';

export function AttendanceCard({ attendance }: Pick<Report, 'attendance'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const phase = useEventPhase();
  const { total, byMode, byTicketType } = attendance;
  const title = t('reports.attendance.title');

  if (total.registeredCount === 0) {
    return (
      <ReportCard title={title}>
        <NoData icon="ticket" message={t('reports.attendance.empty')} />
      </ReportCard>
    );
  }

  if (phase === 'upcoming') {
    return (
      <ReportCard title={t('reports.attendance.upcomingTitle')}>
        {byTicketType.map(({ ticketTypeId, name, mode, counts }) => (
          <BarRow
            key={ticketTypeId}
            label={name}
            valueLabel={formatCount(counts.registeredCount)}
            value={counts.registeredCount}
            total={total.registeredCount}
            color={MODE_COLORS[mode]}
          />
        ))}
      </ReportCard>
    );
  }

  const countsByMode = { in_person: total.atVenueCount, virtual: total.onlineCount };
  const shares = (['in_person', 'virtual'] as const)
    .filter(mode => offersMode(event, mode) || countsByMode[mode] > 0)
    .map(mode => ({
      label: t(`reports.place.${mode}`),
      value: countsByMode[mode],
      color: MODE_COLORS[mode],
    }));
  const absentShare = {
    label: t(`reports.absent.${phase}`),
    value: total.noShowCount,
    color: colors.border,
  };
  return (
    <ReportCard title={title} subtitle={t('reports.attendance.distinct')}>
      <RingChart shares={[...shares, absentShare]}>
        <Text variant="title" allowFontScaling={false}>
          {formatCount(total.attendedCount)}
        </Text>
        <Text variant="caption" color={colors.textSecondary} allowFontScaling={false}>
          {t('reports.attendance.attended')}
        </Text>
      </RingChart>
      {byMode.length > 1 && (
        <CardGroup title={t('reports.attendance.byMode')}>
          {byMode.map(row => (
            <RateRow
              key={row.mode}
              name={t(`reports.attendance.modeTickets.${row.mode}`)}
              {...row}
            />
          ))}
        </CardGroup>
      )}
      <CardGroup title={t('reports.attendance.byTicketType')}>
        {byTicketType.map(row => (
          <RateRow key={row.ticketTypeId} {...row} />
        ))}
      </CardGroup>
    </ReportCard>
  );
}

function RateRow({ name, mode, counts }: Schemas['ReportMode'] & { name: string }) {
  const { t } = useTranslation();
  const { attendedCount, registeredCount, onlineCount, rate } = counts;
  const hasOnlineJoins = mode === 'in_person' && onlineCount > 0;
  return (
    <BarRow
      label={joinDetails(
        name,
        t('reports.ratio', { count: attendedCount, total: registeredCount }),
      )}
      valueLabel={rate === null ? t('reports.noValue') : formatPercent(rate)}
      value={attendedCount}
      total={registeredCount}
      detail={
        hasOnlineJoins ? t('reports.attendance.joinedOnline', { count: onlineCount }) : undefined
      }
      color={MODE_COLORS[mode]}
    />
  );
}

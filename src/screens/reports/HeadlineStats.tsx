import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../api/reports';
import type { AttendanceMode } from '../../api/types';
import { Grid } from '../../components/Grid';
import { StatCard } from '../../components/StatCard';
import { getOpeningTime } from '../../domain/events';
import { formatCount, formatPercent } from '../../i18n/formatNumber';
import { formatShortDay } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useEventPhase } from './useEventPhase';

export function HeadlineStats({ attendance }: Pick<Report, 'attendance'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const phase = useEventPhase();
  const { registeredCount, attendedCount, noShowCount, rate } = attendance.total;
  const rateLabel = t(`reports.rate.${event.format}`);

  if (phase === 'upcoming' || rate === null) {
    const openingDay = formatShortDay(getOpeningTime(event), event.timeZone);
    return (
      <Grid maxColumnCount={2}>
        <StatCard label={t('reports.registered')} value={formatCount(registeredCount)} />
        <StatCard
          label={rateLabel}
          value={t('reports.noValue')}
          detail={
            phase === 'upcoming'
              ? t('reports.rateUpcoming', { time: openingDay })
              : t('reports.nobodyRegistered')
          }
        />
      </Grid>
    );
  }

  function countNoShows(mode: AttendanceMode): number {
    return attendance.byMode.find(row => row.mode === mode)?.counts.noShowCount ?? 0;
  }

  return (
    <Grid maxColumnCount={2}>
      <StatCard
        label={rateLabel}
        value={formatPercent(rate)}
        detail={t('reports.ratio', { count: attendedCount, total: registeredCount })}
      />
      <StatCard
        label={t(`reports.absent.${phase}`)}
        value={formatCount(noShowCount)}
        detail={
          event.format === 'hybrid'
            ? t('reports.absentByMode', {
                online: countNoShows('virtual'),
                venue: countNoShows('in_person'),
              })
            : t('reports.absentShare', { percent: formatPercent(1 - rate) })
        }
      />
    </Grid>
  );
}

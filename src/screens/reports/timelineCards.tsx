import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../api/reports';
import type { Schemas } from '../../api/types';
import { AreaChart } from '../../components/charts/AreaChart';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { Legend } from '../../components/charts/shares';
import { formatCount } from '../../i18n/formatNumber';
import { joinDetails } from '../../i18n/formatText';
import { formatZoneName } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { formatBucketWidth, listBucketLabels } from './bucketLabels';
import { MODE_COLORS, NoData, ReportCard } from './ReportCard';
import { useEventPhase } from './useEventPhase';

export function RegistrationsCard({ registrations }: Pick<Report, 'registrations'>) {
  const { t } = useTranslation();
  const { timeZone } = useEvent();
  const { buckets } = registrations;
  const title = t('reports.registrations.title');
  const total = buckets.at(-1)?.cumulativeCount;

  if (total === undefined) {
    return (
      <ReportCard title={title}>
        <NoData icon="chart-line" message={t('reports.registrations.empty')} />
      </ReportCard>
    );
  }
  const labels = listBucketLabels(registrations, timeZone);
  return (
    <ReportCard title={title} value={formatCount(total)}>
      <AreaChart
        label={title}
        caption={t('reports.registrations.caption')}
        points={buckets.map(({ count, cumulativeCount }, index) => ({
          value: cumulativeCount,
          label: labels[index] ?? '',
          description: joinDetails(
            labels[index],
            t('reports.registrations.point', { total: cumulativeCount, count }),
          ),
        }))}
      />
    </ReportCard>
  );
}

interface ArrivalsCardProps extends Pick<Report, 'arrivals'> {
  total: Schemas['ReportCounts'];
}

export function ArrivalsCard({ arrivals, total }: ArrivalsCardProps) {
  const { t } = useTranslation();
  const { format, timeZone } = useEvent();
  const hasEnded = useEventPhase() === 'ended';
  const title = t(`reports.arrivals.title.${format}`);

  if (arrivals.buckets.length === 0) {
    return (
      <ReportCard title={title}>
        <NoData
          icon="chart-column"
          message={t(hasEnded ? 'reports.arrivals.emptyEnded' : `reports.arrivals.empty.${format}`)}
        />
      </ReportCard>
    );
  }
  const labels = listBucketLabels(arrivals, timeZone);
  const hasBothModes = total.atVenueCount > 0 && total.onlineCount > 0;
  return (
    <ReportCard title={title} value={formatCount(total.attendedCount)}>
      <ColumnChart
        label={title}
        caption={t('reports.arrivals.caption', {
          width: formatBucketWidth(arrivals.bucketMinutes),
          zone: formatZoneName(timeZone),
        })}
        points={arrivals.buckets.map(({ atVenueCount: venue, onlineCount: online }, index) => ({
          segments: [
            { value: venue, color: MODE_COLORS.in_person },
            { value: online, color: MODE_COLORS.virtual },
          ],
          label: labels[index] ?? '',
          description: joinDetails(
            labels[index],
            hasBothModes
              ? t('reports.arrivals.split', { venue, online })
              : t('reports.arrivals.people', { count: venue + online }),
          ),
        }))}
      />
      {hasBothModes && (
        <Legend
          items={(['in_person', 'virtual'] as const).map(mode => ({
            label: t(`reports.place.${mode}`),
            color: MODE_COLORS[mode],
          }))}
        />
      )}
    </ReportCard>
  );
}

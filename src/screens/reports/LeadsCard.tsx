import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../api/reports';
import { BarRow } from '../../components/charts/BarRow';
import { formatCount } from '../../i18n/formatNumber';
import { roundRating } from './ratings';
import { NoData, ReportCard } from './ReportCard';

export function LeadsCard({ sponsors }: { sponsors: Report['leads'] }) {
  const { t } = useTranslation();
  const title = t('reports.leads.title');
  const total = sponsors.reduce((sum, sponsor) => sum + sponsor.leadCount, 0);

  if (total === 0) {
    return (
      <ReportCard title={title}>
        <NoData
          icon="handshake"
          message={t(`reports.leads.${sponsors.length > 0 ? 'noLeads' : 'noSponsors'}`)}
        />
      </ReportCard>
    );
  }
  return (
    <ReportCard title={title} value={formatCount(total)}>
      {sponsors.map(({ sponsorId, name, leadCount, averageRating }) => (
        <BarRow
          key={sponsorId}
          label={name}
          valueLabel={formatCount(leadCount)}
          value={leadCount}
          total={total}
          detail={
            averageRating === null
              ? undefined
              : t('reports.leads.average', { rating: roundRating(averageRating) })
          }
        />
      ))}
    </ReportCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Report } from '../../api/reports';
import { Button } from '../../components/Button';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { SegmentBar } from '../../components/charts/shares';
import { colors } from '../../constants/theme';
import { formatCount, formatPercent } from '../../i18n/formatNumber';
import { CardGroup, NoData, ReportCard } from './ReportCard';

const MIN_PASSIVE_SCORE = 7;
const MIN_PROMOTER_SCORE = 9;

function getScoreColor(score: number): string {
  if (score >= MIN_PROMOTER_SCORE) {
    return colors.success;
  }
  return score >= MIN_PASSIVE_SCORE ? colors.caution : colors.danger;
}

export function NpsCard({ nps }: Pick<Report, 'nps'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { score, distribution, responseCount, minResponseCount } = nps;
  const title = t('reports.nps.title');
  const subtitle = t('reports.nps.responses', { count: responseCount });

  if (score === null || distribution === null) {
    const count = minResponseCount - responseCount;
    return (
      <ReportCard title={title} subtitle={subtitle}>
        <NoData
          icon="gauge"
          message={t('reports.nps.withheld', { count, minimum: minResponseCount })}
        />
        <Button
          label={t('reports.nps.openSurvey')}
          variant="outlined"
          onPress={() => navigation.navigate('Survey')}
        />
      </ReportCard>
    );
  }

  const groups = [
    ['detractors', distribution.detractorCount, colors.danger],
    ['passives', distribution.passiveCount, colors.caution],
    ['promoters', distribution.promoterCount, colors.success],
  ] as const;
  return (
    <ReportCard
      title={title}
      subtitle={subtitle}
      value={`${score > 0 ? '+' : ''}${formatCount(score)}`}
      isValueLarge
    >
      <SegmentBar
        shares={groups.map(([group, value, color]) => ({
          label: t(`reports.nps.${group}`, { percent: formatPercent(value / responseCount) }),
          value,
          color,
        }))}
      />
      <CardGroup>
        <ColumnChart
          label={t('reports.nps.chart')}
          caption={t('reports.nps.caption')}
          height={84}
          isEveryPointLabelled
          points={distribution.scoreCounts.map((count, givenScore) => ({
            segments: [{ value: count, color: getScoreColor(givenScore) }],
            label: formatCount(givenScore),
            description: t('reports.nps.point', {
              score: givenScore,
              responses: t('reports.nps.responses', { count }),
            }),
          }))}
        />
      </CardGroup>
    </ReportCard>
  );
}

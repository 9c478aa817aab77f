import React from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../api/reports';
import { Banner } from '../../components/Banner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';
import { AttendanceCard } from './AttendanceCard';
import { ExportButton } from './ExportButton';
import { HeadlineStats } from './HeadlineStats';
import { InsightsCard } from './InsightsCard';
import { LeadsCard } from './LeadsCard';
import { NpsCard } from './NpsCard';
import { RevenueCard } from './RevenueCard';
import { SurveyAnswersCard } from './SurveyAnswersCard';
import { ArrivalsCard, RegistrationsCard } from './timelineCards';

export function ReportsScreen() {
  const { t } = useTranslation();
  const query = useReport(useEvent().id);
  const isOnline = useIsOnline();

  return (
    <Screen
      title={t('reports.title')}
      headerAction={query.data && <ExportButton report={query.data} />}
      offlineMessage={query.data ? t('reports.offline') : null}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[84, 240, 150, 240]} />}>
        {report => (
          <>
            {query.isError && isOnline && (
              <Banner
                icon="cloud-alert"
                message={t('reports.refreshFailed', { time: formatRecentTime(report.generatedAt) })}
                action={{ label: t('common.retry'), onPress: query.refetch }}
              />
            )}
            <HeadlineStats attendance={report.attendance} />
            <RegistrationsCard registrations={report.registrations} />
            <InsightsCard report={report} />
            <ArrivalsCard arrivals={report.arrivals} total={report.attendance.total} />
            <AttendanceCard attendance={report.attendance} />
            <NpsCard nps={report.nps} />
            <RevenueCard revenue={report.revenue} />
            <SurveyAnswersCard questions={report.questions} />
            <LeadsCard sponsors={report.leads} />
            <Text variant="caption" color={colors.textSecondary} align="center">
              {t('reports.updated', { time: formatRecentTime(report.generatedAt) })}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

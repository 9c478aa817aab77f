import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../api/reports';
import { IconWell } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';
import { listInsights } from './insights';
import { ReportCard } from './ReportCard';

export function InsightsCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const insights = listInsights(report, useEvent());
  if (insights.length === 0) {
    return null;
  }
  return (
    <ReportCard title={t('reports.insights.title')}>
      {insights.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <IconWell name={icon} size={36} />
          <Text variant="detail" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  text: { flex: 1 },
});

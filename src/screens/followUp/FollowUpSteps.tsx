import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { joinDetails } from '../../i18n/formatText';
import { useFollowUpSteps } from './useFollowUpSteps';

/** The organizer's list of what to do after the event. For the owner only. */
export function FollowUpSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { steps, isLoaded } = useFollowUpSteps();
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Card isList>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="header" role="heading">
            {t('followUp.steps.title')}
          </Text>
          <Text variant="label" color={colors.textSecondary}>
            {isLoaded && t('followUp.steps.progress', { doneCount, totalCount: steps.length })}
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar value={doneCount} total={steps.length} color={colors.success} />
        </View>
      </View>
      {steps.map(({ icon, title, detail, isDone, onPress }) => (
        <ListRow
          key={icon}
          title={title}
          subtitle={joinDetails(isDone && t('followUp.steps.done'), detail)}
          leading={isDone ? <IconWell name="check" tone="success" /> : <IconWell name={icon} />}
          onPress={onPress}
        />
      ))}
      <ListRow
        title={t('followUp.steps.report')}
        subtitle={t('followUp.steps.reportHint')}
        leading={<IconWell name="chart-line" tone="info" />}
        onPress={() => navigation.navigate('Reports')}
        isLast
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 14, paddingBottom: 6 },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.grid,
  },
});

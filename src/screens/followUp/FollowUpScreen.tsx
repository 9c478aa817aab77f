import React from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors } from '../../constants/theme';
import { FollowUpSteps } from './FollowUpSteps';

/** Gives access to the steps before the event has ended, when the Event Hub does not list them. */
export function FollowUpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('followUp.title')}>
      <Text color={colors.textSecondary}>{t('followUp.introduction')}</Text>
      <FollowUpSteps />
    </Screen>
  );
}

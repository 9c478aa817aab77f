import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSurvey } from '../../api/survey';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { QuestionList } from './QuestionList';

export function SurveyScreen({ navigation }: EventScreenProps<'Survey'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const query = useSurvey(event.id);
  const isOnline = useIsOnline();
  const hasStarted = useNow() >= Date.parse(event.startsAt);

  return (
    <Screen
      title={t('followUp.survey.title')}
      offlineMessage={t('followUp.survey.offline')}
      onRefresh={query.refetch}
      footer={
        <Button
          label={t('followUp.survey.send')}
          icon="send"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('MessageComposer', { template: 'survey' })}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[72, 280, 52]} />}>
        {survey => (
          <>
            <Card isList>
              <ListRow
                title={
                  survey.responseCount > 0
                    ? t('followUp.survey.responses', { count: survey.responseCount })
                    : t('followUp.survey.noResponses')
                }
                subtitle={t(`followUp.survey.${hasStarted ? 'openHint' : 'closedHint'}`)}
                leading={<IconWell name="message-square-heart" />}
                onPress={
                  survey.responseCount > 0 ? () => navigation.navigate('Reports') : undefined
                }
                isLast
              />
            </Card>
            <QuestionList survey={survey} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

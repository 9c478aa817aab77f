import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

/** The organizer's list of what to do after the event. For the owner only. */
export function FollowUpSteps() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('followUp.steps.title')}>
      <Card isList>
        <ListRow
          title={t('followUp.steps.thankYou')}
          leading={<IconWell name="heart" />}
          onPress={() => navigation.navigate('MessageComposer', { template: 'thank_you' })}
        />
        <ListRow
          title={t('followUp.steps.survey')}
          leading={<IconWell name="message-square-heart" />}
          onPress={() => navigation.navigate('Survey')}
        />
        <ListRow
          title={t('followUp.steps.content')}
          leading={<IconWell name="presentation" />}
          onPress={() => navigation.navigate('Content')}
          isLast
        />
      </Card>
    </Section>
  );
}

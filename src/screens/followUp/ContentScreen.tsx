import React from 'react';
import { useTranslation } from 'react-i18next';
import { updateCertificateSettings, useContent } from '../../api/content';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/form/SwitchRow';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { ContentItemList } from './ContentItemList';

export function ContentScreen({ navigation }: EventScreenProps<'Content'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const query = useContent(event.id);
  const isOnline = useIsOnline();
  const toggle = useAction((isEnabled: boolean) =>
    updateCertificateSettings(event.id, { isEnabled }),
  );

  return (
    <Screen
      title={t('followUp.content.title')}
      offlineMessage={t('followUp.content.offline')}
      onRefresh={query.refetch}
      footer={
        Boolean(query.data?.items.length) && (
          <Button
            label={t('followUp.content.send')}
            icon="send"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('MessageComposer', { template: 'content' })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonCards heights={[260, 52, 140]} />}>
        {content => (
          <>
            <ContentItemList content={content} />
            <Section title={t('followUp.certificate.section')}>
              <Card isList>
                <SwitchRow
                  label={t('followUp.certificate.enable')}
                  description={t('followUp.certificate.enableHint')}
                  value={content.certificate.isEnabled}
                  onChange={toggle.run}
                  isDisabled={!isOnline || toggle.isRunning}
                  isLast={!content.certificate.isEnabled}
                />
                {content.certificate.isEnabled && (
                  <ListRow
                    title={t('followUp.certificate.open')}
                    subtitle={content.certificate.title}
                    leading={<IconWell name="award" />}
                    onPress={() => navigation.navigate('Certificate')}
                    isLast
                  />
                )}
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

import React from 'react';
import { useTranslation } from 'react-i18next';
import { useMessages, useMessagingSettings } from '../../../api/messages';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SkeletonBlocks } from '../../../components/Skeleton';
import { useNow } from '../../../hooks/useNow';
import { useEvent } from '../../../navigation/EventContext';
import type { EventScreenProps } from '../../../navigation/types';
import { ComposerForm } from './ComposerForm';
import { buildEditValues, buildNewValues, getTemplate } from './composerValues';

export function MessageComposerScreen({ route }: EventScreenProps<'MessageComposer'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const now = useNow();
  const settingsQuery = useMessagingSettings(event.id);
  const message = useMessages(event.id).data?.find(({ id }) => id === route.params?.messageId);
  const title = t(message ? 'messages.composer.editTitle' : 'messages.newMessage');
  const settings = settingsQuery.data;

  if (!settings) {
    return (
      <Screen title={title} offlineMessage={null}>
        <QueryView query={settingsQuery} skeleton={<SkeletonBlocks heights={[64, 76, 76, 220]} />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const templateName = message?.template ?? route.params?.template ?? 'announcement';
  const template = getTemplate(settings, templateName);
  return (
    <ComposerForm
      title={title}
      settings={settings}
      editedMessage={message}
      initialValues={
        message
          ? buildEditValues(template, event, now, message)
          : buildNewValues(template, event, now)
      }
    />
  );
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React from 'react';
import { type Message, useMessages } from '../../api/messages';
import { Tile } from '../../components/Tile';
import type { Tone } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';

export function MessagesTile() {
  const navigation = useNavigation();
  const { data: messages = [] } = useMessages(useEvent().id, { isLive: useIsFocused() });
  return (
    <Tile
      icon="send"
      title={t('messages.title')}
      {...summarizeLog(messages)}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}

function summarizeLog(messages: Message[]): { subtitle: string; tone?: Tone } {
  const sending = messages.filter(({ status }) => status === 'sending');
  const scheduledCount = messages.filter(({ startedAt }) => startedAt === null).length;
  const failedCount = messages.reduce((sum, message) => sum + message.failedCount, 0);
  if (sending.some(({ delayReason }) => delayReason)) {
    return { subtitle: t('messages.tile.delayed'), tone: 'warning' };
  }
  if (sending.length > 0) {
    return { subtitle: t('messages.tile.sending') };
  }
  if (scheduledCount > 0) {
    return { subtitle: t('messages.tile.scheduled', { count: scheduledCount }) };
  }
  if (failedCount > 0) {
    return { subtitle: t('messages.tile.failed', { count: failedCount }) };
  }
  return { subtitle: t('messages.tile.idle') };
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { type Message, useMessages, useMessagingSettings } from '../../api/messages';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing, tones } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { useEvent } from '../../navigation/EventContext';
import { describeDelay, formatSendTime } from './describeMessage';
import { MergedText } from './MergedText';
import { MessageCard } from './MessageCard';

export function SendLog({ onShowAutomations }: { onShowAutomations(): void }) {
  const { t } = useTranslation();
  const query = useMessages(useEvent().id, { isLive: useIsFocused() });
  const refresh = useRefresh(query.refetch);
  return (
    <QueryView query={query} skeleton={<SkeletonCards heights={[136, 136, 136]} />} layout="list">
      {messages => (
        <SectionList
          sections={groupMessages(messages)}
          renderSectionHeader={({ section }) => (
            <View style={styles.row}>
              <Section title={t(`messages.log.${section.key}`)} />
            </View>
          )}
          renderItem={({ item }) => <LogRow message={item} />}
          ListHeaderComponent={<NextReminder onPress={onShowAutomations} />}
          ListEmptyComponent={
            <EmptyState
              icon="send"
              title={t('messages.log.emptyTitle')}
              message={t('messages.log.emptyMessage')}
            />
          }
          stickySectionHeadersEnabled={false}
          contentContainerStyle={styles.list}
          {...refresh}
        />
      )}
    </QueryView>
  );
}

/** A default reminder has no entry in the log until it is due. */
function NextReminder({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const now = useNow();
  const dueAt = useMessagingSettings(event.id).data?.automations.find(
    item => item.isEnabled && item.dueAt && Date.parse(item.dueAt) > now,
  )?.dueAt;
  return dueAt && event.status !== 'archived' ? (
    <Card isList style={styles.nextReminder}>
      <ListRow
        title={t('messages.log.nextReminder')}
        subtitle={formatSendTime(dueAt, event)}
        leading={<IconWell name="alarm-clock" />}
        onPress={onPress}
        isLast
      />
    </Card>
  ) : null;
}

interface LogSection {
  key: 'upcoming' | 'history' | 'transactional';
  data: Message[];
}

/** Upcoming messages come soonest first, and started ones latest first. */
function groupMessages(messages: Message[]): LogSection[] {
  const getTime = (message: Message) => Date.parse(message.startedAt ?? message.scheduledAt);
  const bulkMessages = messages
    .filter(({ kind }) => kind !== 'transactional')
    .sort((a, b) => getTime(a) - getTime(b));
  const sections: LogSection[] = [
    { key: 'upcoming', data: bulkMessages.filter(({ startedAt }) => !startedAt) },
    { key: 'history', data: bulkMessages.filter(({ startedAt }) => startedAt).reverse() },
    { key: 'transactional', data: messages.filter(({ kind }) => kind === 'transactional') },
  ];
  return sections.filter(({ data }) => data.length > 0);
}

function LogRow({ message }: { message: Message }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
      style={styles.row}
    >
      <MessageCard message={message}>
        {message.kind !== 'transactional' && (
          <MergedText variant="detail" numberOfLines={2} text={message.subject || message.body} />
        )}
        {message.delayReason && (
          <Text variant="label" color={tones.warning.text}>
            {describeDelay(message.delayReason)}
          </Text>
        )}
      </MessageCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.grid },
  nextReminder: { marginVertical: 8 },
  row: { marginBottom: spacing.grid },
});

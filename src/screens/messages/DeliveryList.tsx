import { useNavigation } from '@react-navigation/native';
import React, { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { type Delivery, type Message, refreshDeliveries, useDeliveries } from '../../api/messages';
import { Chip } from '../../components/Chip';
import { ChoiceChips } from '../../components/ChoiceChips';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useRefresh } from '../../hooks/useRefresh';
import { listOutcomeCounts } from './describeMessage';

const OUTCOME_TONES = {
  sent: 'success',
  pending: 'warning',
  failed: 'danger',
  skipped: 'neutral',
} as const;

interface DeliveryListProps {
  message: Message;
  header: ReactNode;
  onRefresh(): Promise<unknown>;
}

/** Each recipient's outcome, below `header`. */
export function DeliveryList({ message, header, onRefresh }: DeliveryListProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Delivery['status'] | undefined>(
    message.failedCount > 0 ? 'failed' : undefined,
  );
  const query = useDeliveries(message, status);
  const refresh = useRefresh(() => Promise.all([onRefresh(), refreshDeliveries(message.id)]));
  const { id, sentCount, failedCount, pendingCount, delayReason } = message;

  useEffect(() => {
    void refreshDeliveries(id);
  }, [id, sentCount, failedCount, pendingCount, delayReason]);

  const statuses = new Set([
    undefined,
    ...listOutcomeCounts(message).map(item => item.status),
    status,
  ]);
  const options = [...statuses].map(value => ({
    value,
    label: value ? t(`messages.outcome.${value}`) : t('messages.detail.all'),
  }));

  return (
    <FlatList
      data={query.data?.pages.flatMap(page => page.results)}
      renderItem={({ item }) => <DeliveryRow delivery={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {query.isEnabled && (
            <Section title={t('messages.detail.recipients')}>
              <ChoiceChips
                label={t('messages.detail.recipients')}
                options={options}
                value={status}
                onChange={setStatus}
              />
            </Section>
          )}
        </View>
      }
      ListEmptyComponent={
        query.isEnabled ? (
          <QueryView query={query} layout="section">
            {() => (
              <Text color={colors.textSecondary} style={styles.empty}>
                {t(status ? 'messages.detail.noMatches' : 'messages.detail.noRecipients')}
              </Text>
            )}
          </QueryView>
        ) : null
      }
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows count={2} /> : null}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={styles.list}
      {...refresh}
    />
  );
}

function DeliveryRow({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attendeeId, attendeeName, address, status, reason } = delivery;
  return (
    <ListRow
      title={attendeeName}
      subtitle={[address, reason && t(`messages.reason.${reason}`)].filter(Boolean).join('\n')}
      trailing={<Chip label={t(`messages.outcome.${status}`)} tone={OUTCOME_TONES[status]} />}
      onPress={() => navigation.navigate('AttendeeDetail', { attendeeId })}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { gap: spacing.grid, paddingBottom: 4 },
  empty: { paddingVertical: spacing.card },
});

import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../api/messages';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconWell } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';
import { describeOrigin, describeStatus, listOutcomeCounts } from './describeMessage';

const CHANNEL_ICONS = { email: 'mail', sms: 'message-square', push: 'bell' } as const;

/** A message's template, time, status and progress, around its text in `children`. */
export function MessageCard({ message, children }: { message: Message; children?: ReactNode }) {
  const { t } = useTranslation();
  const event = useEvent();
  const endedCount = message.sentCount + message.failedCount;
  const isTransactional = message.kind === 'transactional';
  const transactionalIcon = message.template === 'pass' ? 'ticket' : 'receipt';
  return (
    <Card>
      <View style={styles.header}>
        <IconWell name={isTransactional ? transactionalIcon : CHANNEL_ICONS[message.channel]} />
        <View style={styles.fill}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong">{t(`messages.template.${message.template}`)}</Text>
            <Chip {...describeStatus(message, Date.now())} />
          </View>
          <Text variant="detail" color={colors.textSecondary}>
            {describeOrigin(message, event)}
          </Text>
        </View>
      </View>
      {children}
      {message.status === 'sending' && (
        <ProgressBar value={endedCount} total={endedCount + message.pendingCount} />
      )}
      {message.startedAt !== null && (
        <View style={styles.counts}>
          {listOutcomeCounts(message).map(({ status, count }) => (
            <Text key={status} variant="labelStrong" color={OUTCOME_COLORS[status]}>
              {t(`messages.outcomeCount.${status}`, { count })}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const OUTCOME_COLORS = {
  sent: colors.text,
  pending: colors.textSecondary,
  failed: colors.danger,
  skipped: colors.textSecondary,
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.card },
});

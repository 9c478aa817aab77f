import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type CrmStatus, retryCrmDeliveries } from '../../api/crm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Totals } from '../../components/Totals';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { formatCount } from '../../i18n/formatNumber';
import { formatDayAndTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useIsOnline } from '../../stores/network';

const APPEARANCES = {
  paused: { name: 'pause', tone: 'neutral' },
  failed: { name: 'circle-alert', tone: 'danger' },
  retrying: { name: 'clock', tone: 'warning' },
  sending: { name: 'send', tone: 'info' },
  current: { name: 'check', tone: 'success' },
} as const;

const COUNT_NAMES = ['deliveredCount', 'pendingCount', 'failedCount'] as const;

function getSyncState(status: CrmStatus, isEnabled: boolean): keyof typeof APPEARANCES {
  if (!isEnabled) {
    return 'paused';
  }
  if (status.failedCount > 0) {
    return 'failed';
  }
  if (status.deliveries.some(({ failureReason }) => failureReason)) {
    return 'retrying';
  }
  return status.pendingCount > 0 || status.hasUnqueuedChanges ? 'sending' : 'current';
}

export function CrmSummary({ status }: { status: CrmStatus }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isOnline = useIsOnline();
  const retry = useAction(() => retryCrmDeliveries(event.id));
  const state = getSyncState(status, event.crmSyncEnabled);

  return (
    <Card>
      <View aria-live="polite" style={styles.heading}>
        <IconWell {...APPEARANCES[state]} />
        <View style={styles.text}>
          <Text variant="header">{t(`crm.state.${state}`)}</Text>
          <Text variant="detail" color={colors.textSecondary}>
            {status.lastDeliveredAt
              ? t('crm.lastDelivery', { time: formatDayAndTime(status.lastDeliveredAt) })
              : t('crm.noDelivery')}
          </Text>
        </View>
      </View>
      <Totals
        totals={COUNT_NAMES.map(name => ({
          label: t(`crm.${name}`),
          value: formatCount(status[name]),
        }))}
      />
      {(state === 'failed' || state === 'retrying') && (
        <Button
          label={t('crm.retry')}
          icon="rotate-cw"
          isLoading={retry.isRunning}
          isDisabled={!isOnline}
          onPress={retry.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  text: { flex: 1 },
});

import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEvents } from '../../api/events';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/confirmation';
import { Icon, IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../constants/theme';
import { getFullName } from '../../domain/attendees';
import { isScanOperation, type PendingOp } from '../../domain/operations';
import { useAction } from '../../hooks/useAction';
import { describeErrorCode } from '../../i18n/describeError';
import { joinDetails } from '../../i18n/formatText';
import { formatRecentTime } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { ListCard } from './listItems';

const OPERATION_ICONS = {
  check_in: 'scan-line',
  walk_in: 'user-plus',
  undo_check_in: 'undo-2',
  create_attendee: 'user-plus',
  update_attendee: 'user-pen',
  capture_lead: 'contact',
  update_lead: 'notebook-pen',
} as const;

export function WaitingRow({ operation, isLast }: { operation: PendingOp; isLast: boolean }) {
  return (
    <ListRow
      {...useOperationText(operation)}
      leading={<IconWell name={OPERATION_ICONS[operation.type]} />}
      trailing={<Icon name="clock" size={18} color={colors.textSecondary} />}
      isLast={isLast}
    />
  );
}

export function FailedCard({ operation }: { operation: PendingOp }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const text = useOperationText(operation);
  const isAdmission = isScanOperation(operation) && operation.payload.admitted === true;

  const retry = useAction(() => engine.retryOperations([operation]));
  const discard = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('syncStatus.discardTitle'),
      message: t(isAdmission ? 'syncStatus.discardAdmission' : 'syncStatus.discardChange'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('syncStatus.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await engine.state.completeOperations([operation]);
    }
  });

  return (
    <ListCard>
      <ListRow
        {...text}
        leading={<IconWell name={OPERATION_ICONS[operation.type]} tone="danger" />}
        isLast
      />
      <Text variant="label" color={colors.danger}>
        {describeErrorCode(operation.lastError ?? 'server_error')}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('syncStatus.retry')}
          variant="outlined"
          onPress={retry.run}
          style={styles.action}
        />
        <Button
          label={t('common.discard')}
          variant="dangerText"
          onPress={discard.run}
          style={styles.action}
        />
      </View>
    </ListCard>
  );
}

/** The attendee's name is unknown for a lead, an unknown pass and a scan at another event. */
function useOperationText(operation: PendingOp): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const openEvent = useEvent();
  const event = useEvents().data?.find(({ id }) => id === operation.eventId);
  const { findById, attendeeIdByOperation } = useAttendeeSnapshot();

  const person =
    operation.type === 'walk_in' || operation.type === 'create_attendee'
      ? operation.payload.attendee
      : findById(attendeeIdByOperation.get(operation.id));
  const kind = t(`syncStatus.operation.${getOperationKind(operation)}`);
  const time = formatRecentTime(operation.createdAt, event?.timeZone);
  const eventName =
    operation.eventId !== openEvent.id && (event?.name ?? t('syncStatus.otherEvent'));
  return person
    ? { title: getFullName(person), subtitle: joinDetails(kind, time, eventName) }
    : { title: kind, subtitle: joinDetails(time, eventName) };
}

function getOperationKind(operation: PendingOp) {
  if (!isScanOperation(operation) || operation.payload.admitted) {
    return operation.type;
  }
  if (operation.type === 'check_in') {
    return 'refusedScan';
  }
  return operation.payload.reason === 'unpaid' ? 'unpaidWalkIn' : 'refusedWalkIn';
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.grid, paddingVertical: spacing.grid },
  action: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 0 },
});

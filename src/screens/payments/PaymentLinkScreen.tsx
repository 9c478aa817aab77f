import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaymentSettings, usePaymentStatement } from '../../api/payments';
import type { Attendee } from '../../api/types';
import { describeTicket } from '../../components/AttendeeRow';
import { AttendeeGoneState, AttendeeSyncingState } from '../../components/AttendeeStates';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { getFullName, isCancelled, isCheckedIn } from '../../domain/attendees';
import { findTicketType } from '../../domain/events';
import { isQueued } from '../../domain/projection';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { checkInPass } from '../../sync/door';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { PaymentLinkCard } from './PaymentLinkCard';
import { RecordPaymentButton } from './RecordPaymentButton';

/** It follows the attendee's cached row, so a payment shows as soon as the change feed has it. */
export function PaymentLinkScreen({ route }: EventScreenProps<'PaymentLink'>) {
  const { t } = useTranslation();
  const attendee = useAttendeeSnapshot().findById(route.params.attendeeId);

  if (!attendee || attendee.deletedAt) {
    return (
      <Screen title={t('payments.linkTitle')}>
        <AttendeeGoneState />
      </Screen>
    );
  }
  if (isCancelled(attendee)) {
    return (
      <Screen title={t('payments.linkTitle')}>
        <EmptyState
          icon="ban"
          title={t('payments.passCancelled')}
          message={t('payments.cancelledMessage')}
        />
      </Screen>
    );
  }
  return attendee.paymentStatus === 'pending' ? (
    <UnpaidView attendee={attendee} />
  ) : (
    <PaidView attendee={attendee} />
  );
}

function UnpaidView({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const isOwner = useEvent().role === 'owner';
  const isOnline = useIsOnline();
  const isSyncing = isQueued(useAttendeeSnapshot(), attendee.id);
  const isProviderMissing = usePaymentSettings().data?.isProviderConfigured === false;

  function renderContent() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="wifi-off"
          title={t('payments.linkOfflineTitle')}
          message={t('payments.linkOfflineMessage')}
        />
      );
    }
    if (isSyncing) {
      return <AttendeeSyncingState />;
    }
    if (isProviderMissing) {
      const message = t(isOwner ? 'payments.noProviderOwner' : 'payments.noProviderStaff');
      return (
        <EmptyState icon="hand-coins" title={t('payments.noProviderTitle')} message={message} />
      );
    }
    return <PaymentLinkCard attendee={attendee} />;
  }

  const footer = isOwner && isOnline && !isSyncing && <OwnerAction attendeeId={attendee.id} />;
  return (
    <Screen title={t('payments.linkTitle')} footer={footer} offlineMessage={null}>
      <AttendeeHeading attendee={attendee} />
      {renderContent()}
    </Screen>
  );
}

function OwnerAction({ attendeeId }: { attendeeId: string }) {
  const statement = usePaymentStatement(useEvent().id, attendeeId).data;
  if (!statement?.amountOwedCents) {
    return null;
  }
  return <RecordPaymentButton attendeeId={attendeeId} statement={statement} variant="outlined" />;
}

function PaidView({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const engine = useSyncEngine();
  const isAdmitted = isCheckedIn(attendee);
  const isInPerson = findTicketType(event, attendee.ticketTypeId)?.attendanceMode === 'in_person';
  const checkIn = useAction(async () => {
    const { reason } = await checkInPass(engine, event, attendee.passCode);
    if (reason) {
      showErrorToast(t(`scanner.refusal.${reason}`));
    }
  });

  const footer = (
    <ButtonRow>
      {isInPerson && !isAdmitted && (
        <Button
          label={t('payments.checkIn')}
          icon="check"
          isLoading={checkIn.isRunning}
          onPress={checkIn.run}
        />
      )}
      {isInPerson && isAdmitted && (
        <Button
          label={t('scanner.printBadge')}
          icon="printer"
          onPress={() => navigation.navigate('Badge', { attendeeId: attendee.id })}
        />
      )}
      <Button label={t('common.done')} variant="outlined" onPress={navigation.goBack} />
    </ButtonRow>
  );
  return (
    <Screen title={t('payments.linkTitle')} footer={footer}>
      <AttendeeHeading attendee={attendee} />
      <View role="alert" aria-live="assertive" style={styles.result}>
        <View style={styles.resultIcon}>
          <Icon name={isAdmitted ? 'user-check' : 'check'} size={48} color={colors.textInverse} />
        </View>
        <Text variant="display" align="center" color={tones.success.text}>
          {t(isAdmitted ? 'payments.checkedInTitle' : 'payments.paidTitle')}
        </Text>
        <Text align="center">
          {t(isAdmitted ? 'payments.checkedInMessage' : 'payments.paidMessage')}
        </Text>
      </View>
    </Screen>
  );
}

function AttendeeHeading({ attendee }: { attendee: Attendee }) {
  return (
    <View>
      <Text variant="headline" align="center" numberOfLines={3}>
        {getFullName(attendee)}
      </Text>
      <Text align="center" color={colors.textSecondary} numberOfLines={2}>
        {describeTicket(useEvent(), attendee)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 48,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.cover,
    backgroundColor: tones.success.background,
  },
  resultIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 96,
    height: 96,
    marginBottom: spacing.grid,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});

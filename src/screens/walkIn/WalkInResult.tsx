import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attendee } from '../../api/types';
import { describeTicket } from '../../components/AttendeeRow';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconWell } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { describeDecision } from '../../components/scanning/describeScan';
import { ScanResultCard } from '../../components/scanning/ScanResultCard';
import { useScanContext } from '../../components/scanning/useScanContext';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../constants/theme';
import { getFullName } from '../../domain/attendees';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import { checkInPass, type ScanDecision } from '../../sync/door';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { useUnavailableReason } from '../attendeeDetail/useUnavailableReason';

interface WalkInResultProps {
  decision: ScanDecision;
  /** Receives the decision of the check-in that follows a payment. */
  onDecide(decision: ScanDecision): void;
  onClose(): void;
}

export function WalkInResult({ decision, onDecide, onClose }: WalkInResultProps) {
  const { t } = useTranslation();
  const content = describeDecision(decision, useScanContext());
  const attendee = useAttendeeSnapshot().findById(decision.attendee?.id);

  if (!attendee || attendee.deletedAt) {
    const isFull = decision.reason === 'capacity_full';
    return (
      <Screen
        title={t('common.walkIn')}
        offlineMessage={null}
        footer={<Button label={t('walkIn.backToForm')} variant="outlined" onPress={onClose} />}
      >
        <ScanResultCard {...content} detail={isFull ? t('walkIn.fullDetail') : content.detail} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('common.walkIn')}
      offlineMessage={null}
      footer={
        <Button
          label={t('walkIn.nextGuest')}
          icon="user-plus"
          variant={decision.reason === 'unpaid' ? 'outlined' : 'filled'}
          onPress={onClose}
        />
      }
    >
      {decision.reason === 'unpaid' ? (
        <PaymentCard attendee={attendee} onDecide={onDecide} />
      ) : (
        <ScanResultCard {...content} />
      )}
      {attendee.revision === 0 && <Banner icon="cloud-off" message={t('walkIn.queued')} />}
      <GuestLinks attendee={attendee} hasBadge={decision.reason === null} />
    </Screen>
  );
}

/** Follows the cached row, so that it offers the check-in as soon as the payment has arrived. */
function PaymentCard({
  attendee,
  onDecide,
}: { attendee: Attendee } & Pick<WalkInResultProps, 'onDecide'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const engine = useSyncEngine();
  const unavailableReason = useUnavailableReason(attendee);
  const checkIn = useAction(async () =>
    onDecide(await checkInPass(engine, event, attendee.passCode)),
  );
  const isPending = attendee.paymentStatus === 'pending';
  const name = getFullName(attendee);

  return (
    <Card style={styles.payment}>
      <Avatar name={name} size={64} />
      <Text variant="title" align="center" style={styles.name}>
        {name}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {describeTicket(event, attendee)}
      </Text>
      {isPending ? (
        <>
          <Chip label={t('walkIn.awaitingPayment')} tone="warning" icon="clock" />
          <Text variant="detail" color={colors.textSecondary} align="center">
            {t(unavailableReason ? 'walkIn.payLater' : 'walkIn.payNow')}
          </Text>
          <Button
            label={t('scanner.showPayLink')}
            icon="qr-code"
            isDisabled={unavailableReason !== null}
            onPress={() => navigation.navigate('PaymentLink', { attendeeId: attendee.id })}
            style={styles.button}
          />
        </>
      ) : (
        <>
          <Chip label={t('walkIn.paymentReceived')} tone="success" icon="check" />
          <Button
            label={t('scanner.checkIn')}
            icon="user-check"
            isLoading={checkIn.isRunning}
            onPress={checkIn.run}
            style={styles.button}
          />
        </>
      )}
    </Card>
  );
}

function GuestLinks({ attendee, hasBadge }: { attendee: Attendee; hasBadge: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unavailableReason = useUnavailableReason(attendee);
  const params = { attendeeId: attendee.id };
  return (
    <Card isList>
      {hasBadge && (
        <ListRow
          title={t('scanner.printBadge')}
          subtitle={unavailableReason}
          leading={<IconWell name="printer" />}
          isDisabled={unavailableReason !== null}
          onPress={() => navigation.navigate('Badge', params)}
        />
      )}
      <ListRow
        title={t('scanner.viewAttendee')}
        leading={<IconWell name="user" />}
        isLast
        onPress={() => navigation.navigate('AttendeeDetail', params)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  payment: { alignItems: 'center', gap: 8, paddingTop: spacing.gutter },
  name: { alignSelf: 'stretch' },
  button: { alignSelf: 'stretch', marginTop: 8 },
});

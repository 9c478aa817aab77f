import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../api/types';
import { Button, type ButtonProps } from '../../components/Button';
import { describeDecision } from '../../components/scanning/describeScan';
import { SwitchToInPersonSheet } from '../../components/scanning/SwitchToInPersonSheet';
import { useScanContext } from '../../components/scanning/useScanContext';
import { useScanFeedback } from '../../components/scanning/useScanFeedback';
import { useWindowRefusal } from '../../components/scanning/useWindowRefusal';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { colors, fontScales } from '../../constants/theme';
import { getFullName, isCancelled, listAdmissions } from '../../domain/attendees';
import { findTicketType } from '../../domain/events';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { checkInPass } from '../../sync/door';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import type { AttendeeCommands } from './useAttendeeCommands';
import { useUnavailableReason } from './useUnavailableReason';
import { useUndoCheckIns } from './useUndoCheckIns';

interface MainActionProps {
  attendee: Attendee;
  commands: AttendeeCommands;
}

/** The step that gets the attendee in, in the order of the scan table's guards. */
export function MainAction({ attendee, commands }: MainActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const unavailableReason = useUnavailableReason(attendee);
  const commandProps = { disabledReason: unavailableReason, isLoading: commands.isRunning };

  if (isCancelled(attendee)) {
    const label = t('attendeeDetail.restore');
    const onPress = () => commands.run('register');
    return <ActionButton label={label} icon="rotate-ccw" onPress={onPress} {...commandProps} />;
  }
  if (listAdmissions(attendee).length > 0) {
    return <AdmittedActions attendee={attendee} />;
  }
  if (event.format === 'virtual') {
    const label = t('attendeeDetail.resend.link');
    const onPress = () => commands.run('resend');
    return <ActionButton label={label} icon="send" onPress={onPress} {...commandProps} />;
  }
  if (findTicketType(event, attendee.ticketTypeId)?.attendanceMode === 'virtual') {
    return <SwitchButton attendee={attendee} />;
  }
  if (attendee.paymentStatus === 'pending') {
    return (
      <ActionButton
        label={t('scanner.showPayLink')}
        icon="qr-code"
        disabledReason={unavailableReason}
        onPress={() => navigation.navigate('PaymentLink', { attendeeId: attendee.id })}
      />
    );
  }
  return <CheckInButton attendee={attendee} label={t('scanner.checkIn')} />;
}

function AdmittedActions({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const undoCheckIns = useUndoCheckIns(attendee);
  return (
    <>
      {useEvent().passRule === 'multi_use' && (
        <CheckInButton attendee={attendee} label={t('attendeeDetail.checkInAgain')} />
      )}
      <Button
        label={t('attendeeDetail.undoCheckIn')}
        icon="undo-2"
        variant="outlined"
        onPress={() => undoCheckIns(listAdmissions(attendee))}
      />
    </>
  );
}

function CheckInButton({ attendee, label }: { attendee: Attendee; label: string }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const context = useScanContext();
  const giveFeedback = useScanFeedback();
  const windowRefusal = useWindowRefusal();

  const checkIn = useAction(async () => {
    const decision = await checkInPass(engine, context.event, attendee.passCode);
    const content = describeDecision(decision, context);
    giveFeedback(content);
    if (decision.reason === null) {
      showToast(t('attendeeDetail.checkedIn', { name: getFullName(attendee) }));
    } else {
      showErrorToast(joinDetails(content.title, content.detail));
    }
  });

  return (
    <ActionButton
      label={label}
      icon="user-check"
      disabledReason={windowRefusal && joinDetails(windowRefusal.title, windowRefusal.detail)}
      isLoading={checkIn.isRunning}
      onPress={checkIn.run}
    />
  );
}

function SwitchButton({ attendee }: { attendee: Attendee }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('scanner.switchToInPerson')}
        icon="map-pin"
        variant="outlined"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SwitchToInPersonSheet
          attendee={attendee}
          onSwitched={() => showToast(t('attendeeDetail.switched', { name: attendee.firstName }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ActionButton({
  disabledReason,
  ...props
}: ButtonProps & { disabledReason: string | null }) {
  return (
    <>
      {disabledReason && (
        <Text
          variant="detail"
          color={colors.textSecondary}
          align="center"
          maxFontSizeMultiplier={fontScales.maxPinned}
        >
          {disabledReason}
        </Text>
      )}
      <Button {...props} isDisabled={disabledReason !== null} />
    </>
  );
}

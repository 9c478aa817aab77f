import React, { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../api/types';
import { ScannerFrame } from '../../components/scanning/ScannerFrame';
import { ScannerHeading } from '../../components/scanning/ScannerHeading';
import type { ScanCardAction } from '../../components/scanning/ScanResultCard';
import { SwitchToInPersonSheet } from '../../components/scanning/SwitchToInPersonSheet';
import { parseQrPayload } from '../../domain/passCodes';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useAttendanceCounts, useIsListComplete } from '../../sync/hooks';
import { DoorCard } from './DoorCard';
import { RecentScansSheet } from './RecentScansSheet';
import { SearchSheet } from './SearchSheet';
import { useDoorScanner } from './useDoorScanner';

type OpenSheet = { name: 'search' } | { name: 'recent' } | { name: 'switch'; attendee: Attendee };

export function ScannerScreen({ navigation }: EventScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const event = useEvent();
  const { result, isChecking, checkIn, undoCheckIn } = useDoorScanner();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const toolbarActions = useMemo<ScanCardAction[]>(
    () => [
      { icon: 'search', label: t('scanner.search'), onPress: () => setSheet({ name: 'search' }) },
      {
        icon: 'user-plus',
        label: t('common.walkIn'),
        onPress: () => navigation.navigate('WalkIn'),
      },
      { icon: 'history', label: t('scanner.recent'), onPress: () => setSheet({ name: 'recent' }) },
    ],
    [navigation, t],
  );

  function closeSheet(): void {
    setSheet(null);
  }

  function openWalkIn(): void {
    closeSheet();
    navigation.navigate('WalkIn');
  }

  return (
    <>
      <ScannerFrame
        heading={ARRIVAL_COUNT}
        card={
          result && (
            <DoorCard
              result={result}
              onUndo={undoCheckIn}
              onSwitchToInPerson={attendee => setSheet({ name: 'switch', attendee })}
            />
          )
        }
        tone={result?.content.tone}
        prompt={
          isChecking
            ? {
                icon: 'loader',
                title: t('scanner.checkingTitle'),
                message: t('scanner.checkingMessage'),
              }
            : {
                icon: 'scan-line',
                title: t('scanner.readyTitle'),
                message: t('scanner.readyMessage'),
              }
        }
        fallbackHint={t('scanner.searchHint')}
        toolbarActions={toolbarActions}
        isPaused={sheet !== null}
        onScan={text => checkIn(parseQrPayload(text, event.id))}
      />
      {sheet?.name === 'search' && (
        <SearchSheet
          card={result?.content}
          onCheckIn={checkIn}
          onWalkIn={openWalkIn}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'recent' && <RecentScansSheet onUndo={undoCheckIn} onClose={closeSheet} />}
      {sheet?.name === 'switch' && (
        <SwitchToInPersonSheet
          attendee={sheet.attendee}
          onSwitched={() => checkIn({ passCode: sheet.attendee.passCode })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function ArrivalCount() {
  const { t } = useTranslation();
  const { atVenue, inPersonTickets } = useAttendanceCounts();
  const title = t('scanner.count', { arrived: atVenue, total: inPersonTickets });
  return <ScannerHeading title={title} isDownloading={!useIsListComplete()} />;
}

/** One element, so that the memoized header does not render again. */
const ARRIVAL_COUNT = <ArrivalCount />;

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import type { Attendee } from '../../api/types';
import { describeDecision, describeForeignCode } from '../../components/scanning/describeScan';
import type { ScanCardContent } from '../../components/scanning/ScanResultCard';
import { useScanContext } from '../../components/scanning/useScanContext';
import { useScanFeedback } from '../../components/scanning/useScanFeedback';
import { showErrorToast, showToast } from '../../components/toast';
import { getFullName } from '../../domain/attendees';
import type { ParsedPayload } from '../../domain/passCodes';
import { describeError } from '../../i18n/describeError';
import { checkInPass, type ScanDecision, undoCheckIns } from '../../sync/door';
import { useSyncEngine } from '../../sync/SyncEngineContext';

/** A green card that stayed up could be taken for the next guest's result. */
const CARD_DURATION_MS = 30_000;
/** A faster decision replaces the previous card directly, with no "Checking" in between. */
const CHECKING_DELAY_MS = 200;

export interface ScanResult {
  content: ScanCardContent;
  decision?: ScanDecision;
}

interface DoorScanner {
  result: ScanResult | null;
  isChecking: boolean;
  checkIn(payload: ParsedPayload): Promise<void>;
  undoCheckIn(attendee: Attendee, checkInId: string): Promise<void>;
}

export function useDoorScanner(): DoorScanner {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const context = useScanContext();
  const giveFeedback = useScanFeedback();
  const [result, setResult] = useState<ScanResult | null>(null);
  const [isChecking, setIsChecking] = useState(false);

  useEffect(() => {
    if (result) {
      const timer = setTimeout(() => setResult(null), CARD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [result]);

  async function getResult(payload: ParsedPayload): Promise<ScanResult> {
    if ('refusal' in payload) {
      return { content: describeForeignCode(payload.refusal) };
    }
    try {
      const decision = await checkInPass(engine, context.event, payload.passCode);
      return { decision, content: describeDecision(decision, context) };
    } catch (error) {
      const detail = error instanceof ApiError ? describeError(error) : t('scanner.notSavedDetail');
      return { content: { tone: 'rejected', title: t('scanner.notSaved'), detail } };
    }
  }

  async function checkIn(payload: ParsedPayload): Promise<void> {
    const timer = setTimeout(() => {
      setResult(null);
      setIsChecking(true);
    }, CHECKING_DELAY_MS);
    const newResult = await getResult(payload);
    clearTimeout(timer);
    setIsChecking(false);
    setResult(newResult);
    giveFeedback(newResult.content);
  }

  async function undoCheckIn(attendee: Attendee, checkInId: string): Promise<void> {
    try {
      await undoCheckIns(engine, attendee, [checkInId]);
      setResult(current => (current?.decision?.attendee?.id === attendee.id ? null : current));
      showToast(t('scanner.undone', { name: getFullName(attendee) }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { result, isChecking, checkIn, undoCheckIn };
}

import { getWindowRefusal } from '../../domain/decideScan';
import { useNow } from '../../hooks/useNow';
import { describeDecision } from './describeScan';
import type { ScanCardContent } from './ScanResultCard';
import { useScanContext } from './useScanContext';

/** Returns the card that every scan would get outside the check-in window, or null inside it. */
export function useWindowRefusal(): ScanCardContent | null {
  const context = useScanContext();
  const now = useNow();
  const reason = getWindowRefusal(context.event, now);
  const scannedAt = new Date(now).toISOString();
  const decision = {
    id: '',
    reason,
    attendee: undefined,
    scannedAt,
    isDecidedByServer: false,
    listSyncedAt: null,
  };
  return reason && describeDecision(decision, context);
}

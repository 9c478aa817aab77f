import { useEvent } from '../../navigation/EventContext';
import { useUser } from '../../navigation/UserContext';
import { useIsListComplete, useLastSyncTime } from '../../sync/hooks';
import type { ScanContext } from './describeScan';

export function useScanContext(): ScanContext {
  return {
    event: useEvent(),
    userId: useUser().id,
    isListComplete: useIsListComplete(),
    lastSyncTime: useLastSyncTime(),
  };
}

import { useEvent } from '../../navigation/EventContext';
import { useUser } from '../../navigation/UserContext';
import type { ScanContext } from './describeScan';

export function useScanContext(): ScanContext {
  return { event: useEvent(), userId: useUser().id };
}

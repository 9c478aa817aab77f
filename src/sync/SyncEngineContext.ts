import { createRequiredContext } from '../hooks/createRequiredContext';
import type { SyncEngine } from './SyncEngine';

export const [SyncEngineContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncEngine');

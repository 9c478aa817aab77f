import { createRequiredContext } from '../hooks/createRequiredContext';
import type { DeviceAdapters } from './types';

export const [AdaptersContext, useAdapters] = createRequiredContext<DeviceAdapters>('Adapters');

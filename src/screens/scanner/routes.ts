import { TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { ScannerScreen } from './ScannerScreen';

export type ScannerParams = {
  Scanner: undefined;
};

export const scannerScreens: EventScreens<ScannerParams> = {
  Scanner: { component: ScannerScreen, roles: TEAM_ROLES },
};

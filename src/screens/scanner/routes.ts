import type { EventScreens } from '../../navigation/types';

export type ScannerParams = {
  Scanner: undefined;
};

export const scannerScreens: EventScreens<ScannerParams> = {};

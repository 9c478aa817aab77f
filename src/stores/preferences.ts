import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { BadgeSize } from '../api/badges';
import { PREFERENCES_KEY } from '../db/keys';
import { deviceStorage } from '../db/storage';

interface Preferences {
  isScannerMuted: boolean;
  /** Whether this phone has opted in to announcements. */
  isPushEnabled: boolean;
  /** The stock in the printer that this phone uses. */
  badgeSize: BadgeSize;
  /** The event whose scanner is open, which a restart returns to. */
  scannerEventId: string | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  isScannerMuted: false,
  isPushEnabled: false,
  badgeSize: '4x3',
  scannerEventId: null,
};

/** Settings of this phone, whoever is signed in. */
export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: PREFERENCES_KEY,
    storage: createJSONStorage(() => deviceStorage),
  }),
);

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
}

/** Settings of this phone, whoever is signed in. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ isScannerMuted: false, isPushEnabled: false, badgeSize: '4x3' }), {
    name: PREFERENCES_KEY,
    storage: createJSONStorage(() => deviceStorage),
  }),
);

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSyncEngine } from '../sync/SyncEngineContext';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns the server-corrected time in milliseconds, and re-renders a focused screen as it passes. */
export function useNow(): number {
  const { clock } = useSyncEngine().state;
  const [now, setNow] = useState(() => clock.getTime());

  useFocusEffect(
    useCallback(() => {
      // A screen that has just mounted already has the time, and does not render again.
      const updateTime = () =>
        setNow(shown => (Math.abs(clock.getTime() - shown) < 1_000 ? shown : clock.getTime()));
      updateTime();
      const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [clock]),
  );

  return now;
}

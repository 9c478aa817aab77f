import { useEffect, useState } from 'react';
import { useSyncEngine } from '../sync/SyncEngineContext';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns the server-corrected time in milliseconds, and re-renders as it passes. */
export function useNow(): number {
  const { clock } = useSyncEngine().state;
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return now;
}

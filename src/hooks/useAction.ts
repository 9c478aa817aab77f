import { useRef, useState } from 'react';
import { showErrorToast } from '../components/toast';

interface Action<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Wraps a button's asynchronous work: it runs once on a double tap, and a failure shows a toast. */
export function useAction<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await work(...args);
    } catch (error) {
      showErrorToast(error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

import { useRef, useState } from 'react';

/** Wraps `action` so that calls are ignored while the promise of an earlier call is pending. */
export function useSingleFlight(action) {
  // The ref blocks a second call that arrives before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run() {
    if (isRunningRef.current) return undefined;
    const result = action();
    if (typeof result?.then !== 'function') return result;

    isRunningRef.current = true;
    setIsRunning(true);
    return result.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { run, isRunning };
}

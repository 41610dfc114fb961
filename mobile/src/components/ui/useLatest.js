import { useCallback, useEffect, useRef } from 'react';

/** A function that never changes and calls the newest `callback`, for listeners and timers. */
export function useLatest(callback) {
  const latest = useRef(callback);
  useEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values) => latest.current(...values), []);
}

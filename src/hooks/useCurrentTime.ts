import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** The time in milliseconds, updated every minute so that relative dates stay current. */
export function useCurrentTime(): number {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setCurrentTimeMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return currentTimeMs;
}

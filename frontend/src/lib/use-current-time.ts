import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Re-renders periodically, so that relative times such as "5 min ago" stay correct. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** True briefly after `stepKey` changed, so that a double tap cannot also press the following step's button. */
export function useDoubleTapGuard(stepKey: string): boolean {
  const [settledKey, setSettledKey] = useState(stepKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stepKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);
  return settledKey !== stepKey;
}

import { useEffect, useState } from 'react';

/** Android's double-tap timeout. */
const COOLDOWN_MS = 300;

/**
 * Tracks the time in which a press is probably the second half of a double tap.
 * `isActiveOnMount` is for a control that can appear under the finger after the first tap.
 */
export function usePressCooldown(isActiveOnMount: boolean): {
  isCoolingDown: boolean;
  startCooldown: () => void;
} {
  const [isCoolingDown, setIsCoolingDown] = useState(isActiveOnMount);
  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}

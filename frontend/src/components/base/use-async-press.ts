import { useRef, useState } from 'react';
import { showErrorToast } from '../overlays/toast-store';

/** May return a promise. The control then shows a spinner and ignores presses until it settles. */
export type PressHandler = () => unknown;

/** Runs `onPress` once at a time, and shows a rejection as an error toast. */
export function useAsyncPress(onPress: PressHandler): { isPending: boolean; handlePress: () => void } {
  const [isPending, setIsPending] = useState(false);
  // The second tap of a double tap can arrive before `isPending` has rendered.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.catch(showErrorToast).finally(() => updatePending(false));
  }

  return { isPending, handlePress };
}

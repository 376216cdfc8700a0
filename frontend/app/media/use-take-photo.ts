import { create } from 'zustand';
import type { PositionResult } from '../../src/device/screen-adapters';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useAddPhoto } from '../../src/hooks/use-photos';
import { throwIfRejected } from '../../src/hooks/use-submit-changes';
import { usePermissionNotice } from '../permissions/use-permission-notice';

/** For the fix that is requested while the camera is open, and which nothing waits for. */
const EARLY_FIX_TIMEOUT_MS = 60_000;
/** The longest that a captured photo waits for a fix. */
const FINAL_FIX_TIMEOUT_MS = 1_500;

/** A photo needs no position, so the permission is requested and explained only once per app start. */
const locationPromptStore = create(() => ({ hasPrompted: false }));

/** Opens the camera and queues the photo for `orderId`, with the device's position if one arrives in time. */
export function useTakePhoto(orderId: string): () => Promise<void> {
  const { capturePhoto, readPosition, playHapticFeedback } = useScreenAdapters();
  const addPhoto = useAddPhoto();
  const showPermissionNotice = usePermissionNotice();

  function readFix(timeoutMs: number, mayRequestPermission = false): Promise<PositionResult> {
    return readPosition({ mayRequestPermission, timeoutMs }).catch(() => ({ status: 'unavailable' }));
  }

  return async () => {
    const earlyFix = readFix(EARLY_FIX_TIMEOUT_MS);
    const capture = await capturePhoto(orderId);
    if (capture.status === 'denied') return showPermissionNotice('photo');
    if (capture.status === 'cancelled') return;

    let fix = await Promise.race([earlyFix, readFix(FINAL_FIX_TIMEOUT_MS)]);
    const shouldPrompt = fix.status === 'denied' && !locationPromptStore.getState().hasPrompted;
    if (shouldPrompt) {
      locationPromptStore.setState({ hasPrompted: true });
      fix = await readFix(FINAL_FIX_TIMEOUT_MS, true);
    }

    const position = fix.status === 'found' ? fix.position : undefined;
    throwIfRejected(await addPhoto({ orderId, temporaryUri: capture.temporaryUri, position }));
    playHapticFeedback('success');
    if (shouldPrompt && fix.status === 'denied') await showPermissionNotice('photoPosition');
  };
}

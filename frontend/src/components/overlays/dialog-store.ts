import { create } from 'zustand';
import type { IconName } from '../../../constants';
import { i18n } from '../../i18n';

interface ConfirmOptions {
  title: string;
  message?: string;
  icon?: IconName;
  /** Names the action, such as "Cancel order". */
  confirmLabel: string;
  /** Defaults to "Back". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ReasonOptions {
  /** Defaults to "Reason". */
  reasonLabel?: string;
  isReasonOptional?: boolean;
}

export interface DialogRequest extends ConfirmOptions, ReasonOptions {
  id: number;
  kind: 'alert' | 'confirm' | 'reason';
  /** `reason` is null if the dialog was dismissed, and empty if it was confirmed without one. */
  close: (reason: string | null) => void;
}

/** Requests are shown one at a time, oldest first. */
export const useDialogQueue = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

let nextRequestId = 1;

function enqueueDialog(options: Omit<DialogRequest, 'id' | 'close'>): Promise<string | null> {
  const id = nextRequestId++;
  return new Promise((resolve) => {
    function close(reason: string | null): void {
      useDialogQueue.setState(({ requests }) => ({
        requests: requests.filter((request) => request.id !== id),
      }));
      resolve(reason);
    }
    useDialogQueue.setState(({ requests }) => ({ requests: [...requests, { ...options, id, close }] }));
  });
}

export function dismissAllDialogs(): void {
  for (const request of useDialogQueue.getState().requests) request.close(null);
}

/** Resolves to true if the user confirms. */
export async function confirmAction(options: ConfirmOptions): Promise<boolean> {
  return (await enqueueDialog({ ...options, kind: 'confirm' })) !== null;
}

/** Resolves to the trimmed reason, or to null if the user dismisses the dialog. */
export function confirmWithReason(options: ConfirmOptions & ReasonOptions): Promise<string | null> {
  return enqueueDialog({ ...options, kind: 'reason' });
}

/** Resolves when the user has closed the message. */
export async function showAlert(options: Pick<ConfirmOptions, 'title' | 'message' | 'icon'>): Promise<void> {
  await enqueueDialog({ ...options, kind: 'alert', confirmLabel: i18n.t('common.button.ok') });
}

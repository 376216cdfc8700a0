import { create } from 'zustand';
import { i18n } from '../../i18n';
import { describeError } from '../../lib';

export interface Toast {
  message: string;
  kind: 'success' | 'info' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}

export function showInvalidFormToast(): void {
  showToast(i18n.t('common.form.checkFields'), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

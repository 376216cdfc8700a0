import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { i18n } from '../../i18n';
import { confirmAction, dismissAllDialogs } from '../overlays/dialog-store';

/** Resolves to true if the user agrees to lose what they entered. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.form.discardTitle'),
    message: i18n.t('common.form.discardMessage'),
    confirmLabel: i18n.t('common.button.discard'),
    cancelLabel: i18n.t('common.form.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before a stack screen with unsaved changes is removed. Call `allowLeaving` after a successful save. */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const isAsking = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    isAsking.current = true;
    const isConfirmed = await confirmDiscard();
    isAsking.current = false;
    if (!isConfirmed) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
    // The user may have pressed Back while the save was running.
    if (isAsking.current) dismissAllDialogs();
  }, []);
  return { allowLeaving };
}

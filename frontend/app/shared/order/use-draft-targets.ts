import { useSettings, useUpdateSettings } from '../../../src/hooks/use-settings';
import { targetChoiceSchema, type TargetChoice } from './target-choice';

/** Limits the entries left by drafts that were deleted, or sent from another screen. */
const MAX_DRAFT_TARGET_COUNT = 500;

export interface DraftTarget {
  orderId: string;
  choice: TargetChoice;
}

interface DraftTargets {
  findDraftTarget: (orderId: string) => TargetChoice | undefined;
  saveDraftTargets: (targets: readonly DraftTarget[]) => void;
  deleteDraftTarget: (orderId: string) => void;
}

/** Stores the recipient of a draft on the device, because an order has no haulier until it is sent. */
export function useDraftTargets(): DraftTargets {
  const { draftTargets } = useSettings();
  const updateSettings = useUpdateSettings();

  return {
    findDraftTarget: (orderId) =>
      targetChoiceSchema.safeParse(draftTargets.find((target) => target.orderId === orderId)?.choice).data,
    saveDraftTargets: (targets) => {
      const otherTargets = draftTargets.filter(
        ({ orderId }) => !targets.some((target) => target.orderId === orderId),
      );
      updateSettings({ draftTargets: [...targets, ...otherTargets].slice(0, MAX_DRAFT_TARGET_COUNT) });
    },
    deleteDraftTarget: (orderId) =>
      updateSettings({ draftTargets: draftTargets.filter((target) => target.orderId !== orderId) }),
  };
}

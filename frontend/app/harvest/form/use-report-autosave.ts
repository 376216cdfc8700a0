import { useEffect, useRef } from 'react';
import { showErrorToast } from '../../../src/components';
import { useReportDraftCommands } from '../../../src/hooks/use-report-drafts';
import type { DraftBase } from './report-draft';
import type { ReportForm } from './report-schema';

interface AutosaveOptions {
  form: ReportForm;
  orderId: string;
  base: DraftBase;
  hasUnsentChanges: boolean;
}

/** Stores the values of `form` on each change. `discardDraft` deletes them and stops saving. */
export function useReportAutosave({
  form: { getValues, subscribe },
  orderId,
  base,
  hasUnsentChanges,
}: AutosaveOptions): { discardDraft: () => Promise<void> } {
  const { saveReportDraft, deleteReportDraft } = useReportDraftCommands();
  const isDiscarded = useRef(false);

  useEffect(() => {
    if (!hasUnsentChanges) {
      deleteReportDraft(orderId).catch(showErrorToast);
      return undefined;
    }
    function saveDraft(): void {
      if (isDiscarded.current) return;
      saveReportDraft(orderId, { base, values: getValues() }).catch(showErrorToast);
    }
    saveDraft();
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [base, deleteReportDraft, getValues, hasUnsentChanges, orderId, saveReportDraft, subscribe]);

  async function discardDraft(): Promise<void> {
    isDiscarded.current = true;
    await deleteReportDraft(orderId).catch(showErrorToast);
  }

  return { discardDraft };
}

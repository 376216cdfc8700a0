import type { ChangeOfKind, LatLng, Rejection, ReportInput } from '@stammweg/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useLeaveGuard } from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useIsOnline } from '../../../src/hooks/use-sync';
import { useSchemaForm } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { restoreReaddedPiles } from './readded-piles';
import { buildReportFingerprint, resolveReportDraft, type DraftStatus } from './report-draft';
import { reportFormSchema, type ReportForm, type ReportFormOutput } from './report-schema';
import { useReportAutosave } from './use-report-autosave';
import { useReportValues } from './use-report-values';

interface RejectedReport {
  change: ChangeOfKind<'saveHarvestReport'>;
  rejection: Rejection;
}

interface ReportEditor {
  form: ReportForm;
  draftStatus: DraftStatus;
  /** Why the hub refused the report that the form was filled from. */
  rejection: Rejection | undefined;
  /** Replaces the form's values with the stored report. Undefined if the order has none. */
  restoreCurrentReport: (() => void) | undefined;
  sendReport: (values: ReportFormOutput) => Promise<void>;
}

function findRejectedReport({ failedItems }: OrderDetail): RejectedReport | undefined {
  return failedItems
    .flatMap(({ change, rejection }) => (change.kind === 'saveHarvestReport' ? [{ change, rejection }] : []))
    .at(-1);
}

/** Starts from the first that exists: `storedDraft`, a rejected report, the stored report, the daily feedback. */
export function useReportForm(detail: OrderDetail, site: LatLng, storedDraft: unknown): ReportEditor {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitChanges = useSubmitChanges();
  const isOnline = useIsOnline();
  const { buildNewReport, buildExistingReport } = useReportValues(detail, site);
  const { order, report: currentReport } = detail.aggregate;
  const [rejected] = useState(() => findRejectedReport(detail));
  const [initialEudrReference] = useState(order.eudrReference);
  const [base] = useState(() => ({
    reportFingerprint: buildReportFingerprint([currentReport, rejected?.change.report]),
    eudrReference: order.eudrReference ?? '',
  }));
  const [draft, setDraft] = useState(() => resolveReportDraft(storedDraft, base));
  const [initialValues] = useState(() => {
    if (draft.values) return draft.values;
    if (rejected) return buildExistingReport(rejected.change.report, rejected.change.eudrReference);
    return currentReport ? buildExistingReport(currentReport) : buildNewReport();
  });
  const form = useSchemaForm(reportFormSchema, initialValues);
  const hasUnsentChanges = form.formState.isDirty || draft.status === 'restored';
  const { discardDraft } = useReportAutosave({ form, orderId: order.id, base, hasUnsentChanges });
  const { allowLeaving } = useLeaveGuard(hasUnsentChanges, discardDraft);

  function resetForm(report: ReportInput): void {
    form.reset(buildExistingReport(report));
    setDraft({ status: 'none' });
  }

  async function sendReport({ eudrReference, ...values }: ReportFormOutput): Promise<void> {
    if (currentReport && !rejected && !hasUnsentChanges) {
      showToast(t('harvest.form.unchanged'), 'info');
      return navigation.goBack();
    }
    const report = { ...values, lines: restoreReaddedPiles(values.lines, currentReport?.lines ?? [], site) };
    // An untouched reference is omitted, so that it cannot overwrite one that the client entered meanwhile.
    const changedReference = eudrReference === initialEudrReference ? {} : { eudrReference };
    await submitChanges([{ kind: 'saveHarvestReport', orderId: order.id, report, ...changedReference }]);
    void discardDraft();
    showToast(t(isOnline ? 'harvest.form.sent' : 'harvest.form.queued'));
    allowLeaving();
    navigation.goBack();
  }

  return {
    form,
    draftStatus: draft.status,
    rejection: rejected?.rejection,
    restoreCurrentReport: currentReport ? () => resetForm(currentReport) : undefined,
    sendReport,
  };
}

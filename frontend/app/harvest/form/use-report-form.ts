import type { ChangeOfKind, LatLng, Rejection } from '@stammweg/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useLeaveGuard } from '../../../src/components';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useIsOnline } from '../../../src/hooks/use-sync';
import { useSchemaForm } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { reportFormSchema, type ReportForm, type ReportFormOutput } from './report-schema';
import { useReportValues } from './use-report-values';

interface RejectedReport {
  change: ChangeOfKind<'saveHarvestReport'>;
  rejection: Rejection;
}

interface ReportEditor {
  form: ReportForm;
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

/** Starts from a rejected report, else from the stored report, else from the daily feedback. */
export function useReportForm(detail: OrderDetail, site: LatLng): ReportEditor {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitChanges = useSubmitChanges();
  const isOnline = useIsOnline();
  const { buildNewReport, buildExistingReport } = useReportValues(detail, site);
  const { order, report: currentReport } = detail.aggregate;
  const [rejected] = useState(() => findRejectedReport(detail));
  const [initialEudrReference] = useState(order.eudrReference);
  const [initialValues] = useState(() => {
    if (rejected) return buildExistingReport(rejected.change.report, rejected.change.eudrReference);
    return currentReport ? buildExistingReport(currentReport) : buildNewReport();
  });
  const form = useSchemaForm(reportFormSchema, initialValues);
  const { isDirty } = form.formState;
  const { allowLeaving } = useLeaveGuard(isDirty);

  async function sendReport({ eudrReference, ...report }: ReportFormOutput): Promise<void> {
    if (currentReport && !rejected && !isDirty) {
      showToast(t('harvest.form.unchanged'), 'info');
      return navigation.goBack();
    }
    // An untouched reference is omitted, so that it cannot overwrite one that the client entered meanwhile.
    const changedReference = eudrReference === initialEudrReference ? {} : { eudrReference };
    await submitChanges([{ kind: 'saveHarvestReport', orderId: order.id, report, ...changedReference }]);
    showToast(t(isOnline ? 'harvest.form.sent' : 'harvest.form.queued'));
    allowLeaving();
    navigation.goBack();
  }

  return {
    form,
    rejection: rejected?.rejection,
    restoreCurrentReport: currentReport ? () => form.reset(buildExistingReport(currentReport)) : undefined,
    sendReport,
  };
}

import type { OrderAggregate } from '@stammweg/domain';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmAction, useLeaveGuard } from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useFormatters } from '../../../src/lib';
import { useDraftTargets } from '../../shared/order/use-draft-targets';
import { buildRequestChanges, listDraftTargets } from './request-changes';
import type { ParsedRequest } from './request-schema';
import { useRequestSource } from './use-request-source';

export interface RequestEditorProps {
  /** The order as the form opened with it. Null for a new request. */
  base: OrderAggregate | null;
  onStored: (orderId: string) => void;
}

interface RequestSubmissionCommands {
  /** Resolves to false if `request` exceeds what remains on its pile and the user does not confirm that. */
  confirmQuantity: (request: ParsedRequest) => Promise<boolean>;
  storeRequest: (request: ParsedRequest, options: { isSent: boolean }) => Promise<void>;
}

/** Stores the enclosing form's request, and guards the screen against leaving before that. */
export function useRequestSubmission({ base, onStored }: RequestEditorProps): RequestSubmissionCommands {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { createId, getCurrentTime } = useCommands();
  const submitChanges = useSubmitChanges();
  const { saveDraftTargets, deleteDraftTarget } = useDraftTargets();
  const { available } = useRequestSource(base);
  const { allowLeaving } = useLeaveGuard(useFormState().isDirty);
  const [orderId] = useState(() => base?.order.id ?? createId());
  const confirmedWarning = useRef<string | null>(null);

  return {
    confirmQuantity: async (request) => {
      const requestedQuantity = base?.order.sourcePileId ? base.order.quantity : 0;
      if (!available || request.quantity <= Math.max(available.quantity, requestedQuantity)) return true;
      const warning = t('transport.request.excessMessage', {
        requested: formatAmount(request),
        remaining: formatAmount(available),
      });
      if (warning === confirmedWarning.current) return true;
      const isConfirmed = await confirmAction({
        icon: 'warning-outline',
        title: t('transport.request.excessTitle'),
        message: warning,
        confirmLabel: t('transport.request.excessConfirm'),
      });
      if (isConfirmed) confirmedWarning.current = warning;
      return isConfirmed;
    },
    storeRequest: async (request, { isSent }) => {
      const sentAt = isSent ? getCurrentTime() : null;
      const changes = buildRequestChanges(request, { orderId, base, sentAt, createId });
      await submitChanges(changes);
      const remainsDraft = !isSent && (base === null || base.order.status === 'draft');
      if (remainsDraft) saveDraftTargets(listDraftTargets(request, orderId, changes));
      else deleteDraftTarget(orderId);
      allowLeaving();
      onStored(orderId);
    },
  };
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReportDraftCommands } from '../services/report-draft-commands';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

/** Has no topic, because the form reads its draft only when it opens. */
export function useStoredReportDraft(orderId: string): UseQueryResult<unknown> {
  const { queries } = useServices();
  return useDatabaseQuery([], ['reportDraft', orderId], () => queries.readReportDraft(orderId));
}

export function useReportDraftCommands(): ReportDraftCommands {
  return useServices().reportDrafts;
}

import type { Language } from '@stammweg/domain';
import type { DocumentContent, DocumentDraft, EldatFile, ImportPlan } from '@stammweg/domain/eldat';
import type { UseQueryResult } from '@tanstack/react-query';
import type { DocumentRecipient, OrderDocument } from '../services/document-queries';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

const TOPICS = ['orders', 'master'] as const;

export function useOrderDocuments(orderId: string): UseQueryResult<OrderDocument[]> {
  const { queries } = useServices();
  return useDatabaseQuery(TOPICS, ['orderDocuments', orderId], () => queries.loadOrderDocuments(orderId));
}

export function useDraftDocument(
  orderId: string | null,
  draft: DocumentDraft,
): UseQueryResult<DocumentContent> {
  const { queries } = useServices();
  return useDatabaseQuery(
    TOPICS,
    ['draftDocument', orderId, draft],
    () => queries.loadDraftDocument(orderId, draft),
    {
      keepPrevious: true,
    },
  );
}

export function useDocumentRecipients(
  orderId: string,
  haulierId: string | null,
): UseQueryResult<DocumentRecipient[]> {
  const { queries } = useServices();
  return useDatabaseQuery(['master'], ['documentRecipients', orderId, haulierId], () =>
    queries.listDocumentRecipients(orderId, haulierId),
  );
}

export function useImportPlan(file: EldatFile, language: Language): UseQueryResult<ImportPlan> {
  const { queries } = useServices();
  return useDatabaseQuery(TOPICS, ['importPlan', file, language], () =>
    queries.loadImportPlan(file, language),
  );
}

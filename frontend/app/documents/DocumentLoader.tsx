import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, QueryStateView, ScreenFrame } from '../../src/components';
import { useOrderDocuments } from '../../src/hooks/use-documents';
import type { OrderDocument } from '../../src/services/document-queries';

interface DocumentLoaderProps {
  orderId: string;
  documentId: string;
  /** The screen's title until the document is there. */
  title: string;
  renderDocument: (document: OrderDocument) => ReactElement;
}

/** Shows a document screen's loading, error and missing states. */
export function DocumentLoader({
  orderId,
  documentId,
  title,
  renderDocument,
}: DocumentLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useOrderDocuments(orderId);
  const document = query.data?.find(({ latest }) => latest.documentId === documentId);
  if (document) return renderDocument(document);
  return (
    <ScreenFrame title={title}>
      <QueryStateView
        query={query}
        emptyView={
          <EmptyView
            icon="document-outline"
            tone="grey"
            title={t('documents.missingTitle')}
            message={t('documents.missingMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

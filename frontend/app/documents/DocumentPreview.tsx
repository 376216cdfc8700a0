import { listDocumentProblems, type DocumentDraft, type DocumentProblem } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorView, LoadingView, VStack } from '../../src/components';
import { useDraftDocument } from '../../src/hooks/use-documents';
import { DocumentCard } from './DocumentCard';

function ProblemBanners({ problems }: { problems: DocumentProblem[] }): ReactElement {
  const { t } = useTranslation();
  const blockingProblems = problems.filter(({ isBlocking }) => isBlocking);

  function describeProblems(selectedProblems: DocumentProblem[]): string {
    const lines = selectedProblems.map(({ code, subject, supplier }) => {
      const problem = t(`documents.problem.${code}`, { subject });
      return supplier === 'author' && subject
        ? t('documents.preview.onPile', { number: subject, problem })
        : problem;
    });
    return [...new Set(lines)].join('\n');
  }

  const authorText = describeProblems(blockingProblems.filter(({ supplier }) => supplier === 'author'));
  const operatorText = describeProblems(blockingProblems.filter(({ supplier }) => supplier === 'operator'));
  const noticeText = describeProblems(problems.filter(({ isBlocking }) => !isBlocking));
  return (
    <>
      {blockingProblems.length === 0 && <Banner tone="green" message={t('documents.preview.complete')} />}
      {authorText ? (
        <Banner
          tone="amber"
          icon="list-outline"
          title={t('documents.preview.incompleteTitle')}
          message={authorText}
        />
      ) : null}
      {operatorText ? (
        <Banner
          tone="amber"
          title={t('documents.preview.operatorTitle')}
          message={`${operatorText}\n${t('documents.preview.operatorHint')}`}
        />
      ) : null}
      {noticeText ? <Banner message={noticeText} /> : null}
    </>
  );
}

interface DocumentPreviewProps {
  /** The order that the form works on, if it exists already. */
  orderId?: string | null;
  draft: DocumentDraft;
}

/** The document that a form will make, with what it still lacks. It works offline. */
export function DocumentPreview({ orderId = null, draft }: DocumentPreviewProps): ReactElement {
  const { data: content, error, refetch } = useDraftDocument(orderId, draft);
  if (error) return <ErrorView error={error} onRetry={() => refetch()} />;
  if (!content) return <LoadingView />;
  return (
    <VStack testID="document-preview">
      <ProblemBanners problems={listDocumentProblems(content)} />
      <DocumentCard content={content} />
    </VStack>
  );
}

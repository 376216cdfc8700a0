import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleRowGroup, ErrorView, Section, VStack } from '../../src/components';
import { useOrderDocuments } from '../../src/hooks/use-documents';
import { useLanguage } from '../../src/i18n';
import { joinMetaParts } from '../../src/lib';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { DOCUMENT_TITLES } from './document-titles';
import { DOCUMENT_ICONS } from './DocumentCard';
import { RevisionRow } from './RevisionRow';
import { TransmissionList } from './TransmissionList';

/** An order's documents, and to whom they went. Renders nothing while the order has none. */
export function DocumentsSection({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { data: documents = [], error, refetch } = useOrderDocuments(orderId);
  if (error) return <ErrorView error={error} onRetry={() => refetch()} />;
  if (documents.length === 0) return null;

  return (
    <VStack gap="lg" testID="documents-section">
      <Section title={t('documents.title')}>
        <CollapsibleRowGroup>
          {documents.map(({ latest }) => (
            <RevisionRow
              key={latest.documentId}
              revision={latest}
              icon={DOCUMENT_ICONS[latest.kind]}
              title={DOCUMENT_TITLES[latest.kind][language]}
              meta={joinMetaParts([
                latest.kind === 'deliveryNote' ? latest.content.deliveryNumber : latest.content.haulier?.name,
                t('documents.revision', { sequence: latest.sequence }),
              ])}
              onPress={() => navigation.navigate('Document', { orderId, documentId: latest.documentId })}
            />
          ))}
        </CollapsibleRowGroup>
      </Section>
      <TransmissionList documents={documents} />
    </VStack>
  );
}

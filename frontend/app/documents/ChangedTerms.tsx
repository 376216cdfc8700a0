import type { Order } from '@stammweg/domain';
import { compareDocuments } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContentCard } from '../../src/components';
import { useOrderDocuments } from '../../src/hooks/use-documents';
import { DifferenceList } from './RevisionChanges';
import { useDocumentLocale } from './use-document-locale';

/** Compares the freight order with the revision that its haulier last accepted. Renders nothing if they are equal. */
export function ChangedTerms({ order }: { order: Order }): ReactElement | null {
  const locale = useDocumentLocale();
  const { data: documents = [] } = useOrderDocuments(order.id);
  const freightOrder = documents.find(
    ({ latest }) => latest.kind === 'freightOrder' && latest.haulierId === order.haulierId,
  );
  const acceptedRevision = freightOrder?.revisions.findLast(({ facts }) => facts.stage === 'accepted');
  if (!freightOrder || !acceptedRevision) return null;
  const differences = compareDocuments(acceptedRevision.content, freightOrder.latest.content, locale);
  if (differences.length === 0) return null;
  return (
    <ContentCard testID="changed-terms" style={styles.card}>
      <DifferenceList differences={differences} />
    </ContentCard>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });

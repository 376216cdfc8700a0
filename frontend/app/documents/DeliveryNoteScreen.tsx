import { getDeliveryNoteId } from '@stammweg/domain';
import { describeDocument, DOCUMENT_LABELS, type ReadableRow } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../constants';
import { AppText, ColumnGrid, ContentCard, Divider, HStack, ScreenFrame, VStack } from '../../src/components';
import type { OrderDocument } from '../../src/services/document-queries';
import type { StackScreenProps } from '../navigation/types';
import { DocumentLoader } from './DocumentLoader';
import { SendDocumentButton } from './SendDocumentButton';
import { TransmissionList } from './TransmissionList';
import { useDocumentLocale } from './use-document-locale';

const ROUTE_ROW_KEYS = ['loadingPlace', 'unloadingPlace', 'loadedAt'];
const PARTY_ROW_KEYS = ['client', 'haulier', 'driver'];
const REFERENCE_ROW_KEYS = ['orderNumber', 'sourceNumber', 'eudrReference', 'certificate'];

function LargeLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="strong" color="textSecondary">
      {text}
    </AppText>
  );
}

function LargeRowCard({ rows }: { rows: ReadableRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <ContentCard style={styles.card}>
      {rows.map(({ key, label, value, details }) => (
        <VStack key={key} gap="none">
          <LargeLabel text={label} />
          <AppText variant="heading">{value}</AppText>
          {details.length > 0 && <AppText variant="bodyLarge">{details.join('\n')}</AppText>}
        </VStack>
      ))}
    </ContentCard>
  );
}

function DeliveryNote({ document }: { document: OrderDocument }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useDocumentLocale();
  const { latest, canSend } = document;
  const { number, sections } = describeDocument(latest.content, locale);
  const [goods, ...rows] = sections.flatMap((section) => section.rows);
  const pileLabel = latest.content.items[0]?.pileNumber ? goods?.label : undefined;

  return (
    <ScreenFrame title={t('documents.deliveryNote')}>
      <View testID="delivery-note">
        <ColumnGrid minColumnWidth={340} maxColumns={2} gap="lg">
          <ContentCard style={styles.card}>
            <VStack gap="none">
              <LargeLabel text={t('documents.noteNumber')} />
              <AppText variant="display" isTabular selectable>
                {number}
              </AppText>
            </VStack>
            <VStack gap="xs">
              <LargeLabel text={DOCUMENT_LABELS.plate[locale.language]} />
              <HStack>
                <AppText variant="display" style={styles.plate}>
                  {latest.facts.plate}
                </AppText>
              </HStack>
            </VStack>
            <Divider />
            <VStack gap="none">
              <LargeLabel text={DOCUMENT_LABELS.goods[locale.language]} />
              <AppText variant="display" color="primary" isTabular>
                {goods?.amount}
              </AppText>
              <AppText variant="heading">{goods?.value}</AppText>
              <AppText variant="bodyLarge">
                {[goods?.details[0], pileLabel].filter(Boolean).join('\n')}
              </AppText>
            </VStack>
          </ContentCard>
          {[ROUTE_ROW_KEYS, PARTY_ROW_KEYS, REFERENCE_ROW_KEYS]
            .map((keys) => rows.filter(({ key }) => keys.includes(key)))
            .map((cardRows) => cardRows[0] && <LargeRowCard key={cardRows[0].key} rows={cardRows} />)}
        </ColumnGrid>
      </View>
      {canSend && <SendDocumentButton document={document} revision={latest} variant="outline" />}
      <TransmissionList documents={[document]} />
    </ScreenFrame>
  );
}

/** A load's delivery note in large type, to hold out at a police check or the mill's gate. It works offline. */
export function DeliveryNoteScreen({ route }: StackScreenProps<'DeliveryNote'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      orderId={route.params.orderId}
      documentId={getDeliveryNoteId(route.params.loadId)}
      title={t('documents.deliveryNote')}
      renderDocument={(document) => <DeliveryNote document={document} />}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { flexGrow: 1, gap: SPACE.lg },
  plate: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 2,
    borderRadius: CORNER.md,
    borderColor: palette.text,
  },
}));

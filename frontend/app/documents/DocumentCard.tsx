import type { DocumentKind } from '@stammweg/domain';
import { describeDocument, type DocumentContent, type ReadableRow } from '@stammweg/domain/eldat';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, SPACE, type IconName } from '../../constants';
import { AppText, ContentCard, HStack, IconSquare, KeyValueRow, VStack } from '../../src/components';
import { joinMetaParts } from '../../src/lib';
import { DOCUMENT_TITLES } from './document-titles';
import { useDocumentLocale } from './use-document-locale';

export const DOCUMENT_ICONS: Record<DocumentKind, IconName> = {
  harvestReport: 'layers-outline',
  transportRequest: 'megaphone-outline',
  freightOrder: 'material:truck-outline',
  deliveryNote: 'receipt-outline',
};

function DocumentRow({ row }: { row: ReadableRow }): ReactElement {
  const styles = useStyles();
  const { key, label, value, amount, details } = row;
  if (!amount && details.length === 0)
    return <KeyValueRow label={label} value={value} isStacked={key === 'remark'} />;
  return (
    <VStack gap="none">
      <HStack justify="space-between" align="baseline" isWrapping>
        <AppText color="textSecondary">{label}</AppText>
        {amount ? (
          <AppText variant="subheading" color="primary" isTabular>
            {amount}
          </AppText>
        ) : null}
      </HStack>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
      {details.length > 0 && <AppText variant="caption">{details.join('\n')}</AppText>}
    </VStack>
  );
}

interface DocumentCardProps {
  content: DocumentContent;
  /** Follows the number in the heading. Defaults to the format that the hub writes. */
  caption?: string;
  /** Chips below the heading. */
  children?: ReactNode;
}

/** A document in readable form. */
export function DocumentCard({ content, caption, children }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useDocumentLocale();
  const { number, sections } = describeDocument(content, locale);
  return (
    <ContentCard isFlush testID="document">
      <HStack gap="md" align="flex-start" style={styles.header}>
        <IconSquare icon={DOCUMENT_ICONS[content.kind]} />
        <VStack gap="none" isFlexible>
          <AppText variant="subheading">{DOCUMENT_TITLES[content.kind][locale.language]}</AppText>
          <AppText variant="caption">{joinMetaParts([number, caption ?? t('documents.format')])}</AppText>
          {children ? (
            <HStack isWrapping style={styles.chips}>
              {children}
            </HStack>
          ) : null}
        </VStack>
      </HStack>
      {sections.map((section) => (
        <VStack key={section.title} style={styles.section}>
          <AppText variant="label" color="primary" style={styles.sectionTitle}>
            {section.title}
          </AppText>
          {section.rows.map((row, index) => (
            // Unfinished piles of a form can share a key.
            <DocumentRow key={`${row.key}/${index}`} row={row} />
          ))}
        </VStack>
      ))}
    </ContentCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { padding: SPACE.lg, backgroundColor: palette.inset },
  chips: { marginTop: SPACE.sm },
  section: { padding: SPACE.lg, borderTopWidth: 1, borderTopColor: palette.line },
  sectionTitle: { textTransform: 'uppercase', letterSpacing: 0.6 },
  value: { marginBottom: 2 },
}));

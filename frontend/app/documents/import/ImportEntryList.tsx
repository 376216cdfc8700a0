import {
  compareAmendment,
  describeTotals,
  type EldatFile,
  type ImportEntry,
  type ImportOutcome,
  type ImportPlan,
} from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorTone } from '../../../constants';
import { HStack, ListRow, RowGroup, ToneChip, VStack } from '../../../src/components';
import { joinMetaParts } from '../../../src/lib';
import { DOCUMENT_ICONS } from '../DocumentCard';
import { DifferenceList } from '../RevisionChanges';
import { useDocumentLocale } from '../use-document-locale';

const OUTCOME_TONES: Record<ImportOutcome, ColorTone> = {
  create: 'green',
  amend: 'amber',
  cancel: 'red',
  duplicate: 'grey',
  outdated: 'grey',
  locked: 'red',
  ignored: 'grey',
};

interface ImportEntryListProps {
  file: EldatFile;
  entries: ImportEntry[];
  /** With it, an amendment lists what it changes. */
  plan?: ImportPlan;
  onOpenOrder?: (orderId: string) => void;
}

function ImportEntryRow({
  entry,
  file,
  plan,
  onOpenOrder,
}: Omit<ImportEntryListProps, 'entries'> & { entry: ImportEntry }): ReactElement {
  const { t } = useTranslation();
  const locale = useDocumentLocale();
  const { orderId, outcome, items, existing, change } = entry;
  const isLinkedToPile = change?.kind === 'createOrder' && change.source?.type === 'order';
  const isReport = file.content.kind === 'harvestReport';
  const lotNumber = items[0]?.lotNumber;
  const pileNumber = items[0]?.pileNumber ?? existing?.order.pileNumber;
  const part = existing?.order.parentOrderId ? existing.order : null;
  const differences = plan ? compareAmendment(plan, entry, locale) : [];

  const title = joinMetaParts([
    t(isReport ? 'documents.import.readyTimber' : 'documents.import.transport'),
    existing?.order.number,
  ]);
  const meta = joinMetaParts([
    lotNumber && t('documents.import.lot', { number: lotNumber }),
    !isReport && pileNumber && t('common.pile.name', { number: pileNumber }),
    isReport && items.length > 0 && t('common.pile.count', { count: items.length }),
    part ? t('documents.import.part', { amount: locale.formatAmount(part) }) : describeTotals(items, locale),
    items.length === 0 && t('documents.import.noLongerListed'),
  ]);
  return (
    <ListRow
      icon={DOCUMENT_ICONS[file.content.kind]}
      title={title}
      meta={meta}
      onPress={onOpenOrder && (() => onOpenOrder(orderId))}
      testID="import-entry"
    >
      <VStack gap="sm">
        <HStack isWrapping>
          <ToneChip label={t(`documents.import.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
          {isLinkedToPile && <ToneChip label={t('documents.import.linkedToPile')} tone="blue" />}
        </HStack>
        {differences.length > 0 && <DifferenceList differences={differences} />}
      </VStack>
    </ListRow>
  );
}

export function ImportEntryList({ entries, ...rowProps }: ImportEntryListProps): ReactElement {
  return (
    <RowGroup>
      {entries.map((entry) => (
        <ImportEntryRow key={entry.orderId} entry={entry} {...rowProps} />
      ))}
    </RowGroup>
  );
}

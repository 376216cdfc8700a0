import type { DocumentTransmission } from '@stammweg/domain';
import { DOCUMENT_KIND_NAMES, getDocumentNumber } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../constants';
import { AppText, HStack, ListRow, RowGroup, Section, ToneChip } from '../../src/components';
import { useLanguage } from '../../src/i18n';
import { joinMetaParts, useFormatters } from '../../src/lib';
import type { OrderDocument } from '../../src/services/document-queries';

const APPEARANCE_BY_STATUS: Record<DocumentTransmission['status'], Appearance> = {
  queued: { tone: 'amber', icon: 'time-outline' },
  sent: { tone: 'green', icon: 'checkmark-outline' },
  failed: { tone: 'red', icon: 'alert-circle-outline' },
};

interface TransmissionRowProps {
  transmission: DocumentTransmission;
  document: OrderDocument;
}

function TransmissionRow({ transmission, document }: TransmissionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { recipientName, recipientEmail, sequence, status, sentAt, requestedAt, userName } = transmission;
  const { kind, content } = document.latest;
  const documentName = joinMetaParts([
    DOCUMENT_KIND_NAMES[kind][useLanguage()],
    kind === 'deliveryNote' && getDocumentNumber(content),
    sequence !== null && t('documents.revision', { sequence }),
  ]);
  return (
    <ListRow
      icon="mail-outline"
      tone="grey"
      title={recipientName ?? recipientEmail}
      meta={documentName}
      testID="transmission"
    >
      {recipientName !== null && <AppText variant="caption">{recipientEmail}</AppText>}
      <AppText variant="caption">
        {joinMetaParts([
          formatInstant(sentAt ?? requestedAt),
          t('documents.transmission.sender', { name: userName }),
        ])}
      </AppText>
      <HStack>
        <ToneChip label={t(`documents.transmission.status.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
      </HStack>
      {status === 'failed' && (
        <AppText variant="caption" color="danger">
          {t('documents.transmission.failedHint')}
        </AppText>
      )}
    </ListRow>
  );
}

/** What went to whom, newest first. Renders nothing if none of `documents` was sent. */
export function TransmissionList({ documents }: { documents: OrderDocument[] }): ReactElement | null {
  const { t } = useTranslation();
  const rows = documents
    .flatMap((document) => document.transmissions.map((transmission) => ({ transmission, document })))
    .sort((first, second) => second.transmission.requestedAt.localeCompare(first.transmission.requestedAt));
  if (rows.length === 0) return null;
  return (
    <Section title={t('documents.transmission.title')}>
      <RowGroup>
        {rows.map((row) => (
          <TransmissionRow key={row.transmission.id} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}

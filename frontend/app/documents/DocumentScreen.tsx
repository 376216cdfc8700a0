import { findDeliveryNoteLoadId } from '@stammweg/domain';
import { getDocumentNumber } from '@stammweg/domain/eldat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ChipBar,
  ChoiceChip,
  IconButton,
  RowGroup,
  ScreenFrame,
  Section,
} from '../../src/components';
import { useLanguage } from '../../src/i18n';
import { joinMetaParts, useLayoutSize } from '../../src/lib';
import type { OrderDocument, ReadableRevision } from '../../src/services/document-queries';
import type { StackScreenProps } from '../navigation/types';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { DOCUMENT_TITLES } from './document-titles';
import { DocumentCard } from './DocumentCard';
import { DocumentLoader } from './DocumentLoader';
import { RevisionChanges } from './RevisionChanges';
import { RevisionChips, RevisionRow } from './RevisionRow';
import { SendDocumentButton } from './SendDocumentButton';
import { TransmissionList } from './TransmissionList';

interface RevisionListProps {
  /** Newest first. */
  revisions: ReadableRevision[];
  selected: ReadableRevision;
  onSelect: (sequence: number) => void;
}

function RevisionList({ revisions, selected, onSelect }: RevisionListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('documents.revisions')}>
      <RowGroup>
        {revisions.map((revision) => (
          <RevisionRow
            key={revision.sequence}
            revision={revision}
            title={t('documents.revision', { sequence: revision.sequence })}
            isSelected={revision.sequence === selected.sequence}
            onPress={() => onSelect(revision.sequence)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** On a phone the list of revisions is far below the document. */
function RevisionBar({ revisions, selected, onSelect }: RevisionListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipBar label={t('documents.revisions')}>
      {revisions.map(({ sequence }) => (
        <ChoiceChip
          key={sequence}
          label={t('documents.revision', { sequence })}
          isSelected={sequence === selected.sequence}
          onPress={() => onSelect(sequence)}
        />
      ))}
    </ChipBar>
  );
}

function DocumentRevisions({ document }: { document: OrderDocument }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const isPhone = useLayoutSize() === 'phone';
  const [selectedSequence, setSelectedSequence] = useState<number | null>(null);
  const { orderId, revisions, latest, canSend } = document;
  const revision = revisions.find(({ sequence }) => sequence === selectedSequence) ?? latest;
  const previous = revisions.filter(({ sequence }) => sequence < revision.sequence).at(-1);
  const loadId = findDeliveryNoteLoadId(revision);
  const listProps = {
    revisions: [...revisions].reverse(),
    selected: revision,
    onSelect: setSelectedSequence,
  };

  return (
    <ScreenFrame
      title={DOCUMENT_TITLES[revision.kind][language]}
      subtitle={joinMetaParts([
        getDocumentNumber(revision.content),
        t('documents.revision', { sequence: revision.sequence }),
      ])}
      scrollKey={selectedSequence ?? 'latest'}
      actions={
        loadId !== null && (
          <IconButton
            icon="expand-outline"
            label={t('documents.showFullScreen')}
            onPress={() => navigation.navigate('DeliveryNote', { orderId, loadId })}
          />
        )
      }
      toolbar={isPhone && revisions.length > 1 && <RevisionBar {...listProps} />}
      footer={canSend && <SendDocumentButton document={document} revision={revision} isLarge />}
      showsSummaryOnPhone
      summary={
        <>
          <RevisionList {...listProps} />
          <TransmissionList documents={[document]} />
        </>
      }
    >
      {revision.isPending && <Banner icon="cloud-upload-outline" message={t('documents.pending')} />}
      {revision.sequence !== latest.sequence && (
        <Banner tone="amber" message={t('documents.outdated')}>
          <Button
            variant="outline"
            label={t('documents.showLatest')}
            onPress={() => setSelectedSequence(null)}
          />
        </Banner>
      )}
      {previous && <RevisionChanges previous={previous} current={revision} />}
      <DocumentCard content={revision.content}>
        <RevisionChips revision={revision} />
      </DocumentCard>
    </ScreenFrame>
  );
}

export function DocumentScreen({ route }: StackScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      {...route.params}
      title={t('documents.document')}
      renderDocument={(document) => <DocumentRevisions document={document} />}
    />
  );
}

import { compareOrdinal, noteTextSchema, type Note } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  CollapsibleRowGroup,
  ContentCard,
  HStack,
  ListRow,
  Section,
  showToast,
  ToneChip,
} from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { TextEntrySheet } from './TextEntrySheet';

function NoteRow({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <ListRow title={note.userName} meta={formatInstant(note.createdAt)} testID="note">
      <HStack isWrapping>
        {note.kind === 'conflict' && (
          <ToneChip tone="amber" icon="git-compare-outline" label={t('orders.notes.conflict')} />
        )}
        {note.isLate && <ToneChip tone="amber" icon="flag" label={t('orders.detail.late')} />}
      </HStack>
      <AppText selectable>{note.text}</AppText>
    </ListRow>
  );
}

export function NotesSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { createId } = useCommands();
  const submitChanges = useSubmitChanges();
  const [isWriting, setIsWriting] = useState(false);
  const { order, notes } = detail.aggregate;
  const canAddNote = detail.availableActions.includes('addNote');
  if (notes.length === 0 && !canAddNote && !isWriting) return null;

  async function addNote(text: string): Promise<void> {
    await submitChanges([{ kind: 'addNote', orderId: order.id, noteId: createId(), text }]);
    showToast(t('common.event.addNote'));
  }

  const newestFirst = [...notes].sort((first, second) => compareOrdinal(second.createdAt, first.createdAt));
  return (
    <Section
      title={t('orders.notes.title')}
      action={
        canAddNote && (
          <Button
            variant="ghost"
            icon="add"
            label={t('orders.notes.add')}
            onPress={() => setIsWriting(true)}
          />
        )
      }
    >
      {notes.length === 0 ? (
        <ContentCard>
          <AppText color="textSecondary">{t('orders.notes.empty')}</AppText>
        </ContentCard>
      ) : (
        <CollapsibleRowGroup>
          {newestFirst.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </CollapsibleRowGroup>
      )}
      {isWriting && (
        <TextEntrySheet
          title={t('orders.notes.add')}
          subtitle={t('orders.notes.audience')}
          label={t('common.term.note')}
          submitLabel={t('common.button.save')}
          textSchema={noteTextSchema.min(1)}
          onSubmit={addNote}
          onClose={() => setIsWriting(false)}
        />
      )}
    </Section>
  );
}

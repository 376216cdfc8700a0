import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants';
import { AppText, HStack, ListRow, ToneChip } from '../../src/components';
import { useFormatters } from '../../src/lib';
import type { ReadableRevision } from '../../src/services/document-queries';
import { DocumentStatusChip } from './DocumentStatusChip';

export function RevisionChips({ revision }: { revision: ReadableRevision }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DocumentStatusChip status={revision.status} />
      {revision.isPending && (
        <ToneChip tone="amber" icon="cloud-upload-outline" label={t('documents.waitingForHub')} />
      )}
    </>
  );
}

interface RevisionRowProps {
  revision: ReadableRevision;
  title: string;
  /** The line above the revision's time. */
  meta?: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

export function RevisionRow({ revision, ...rowProps }: RevisionRowProps): ReactElement {
  const { formatInstant } = useFormatters();
  return (
    <ListRow {...rowProps}>
      <AppText variant="caption">{formatInstant(revision.createdAt)}</AppText>
      <HStack isWrapping gap="xs">
        <RevisionChips revision={revision} />
      </HStack>
    </ListRow>
  );
}

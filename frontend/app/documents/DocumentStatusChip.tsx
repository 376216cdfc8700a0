import type { DocumentStatus } from '@stammweg/domain';
import { DOCUMENT_STATUS_NAMES } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import type { Appearance } from '../../constants';
import { ToneChip } from '../../src/components';
import { useLanguage } from '../../src/i18n';

const APPEARANCE_BY_STATUS: Record<DocumentStatus, Appearance> = {
  created: { tone: 'grey', icon: 'document-outline' },
  sent: { tone: 'blue', icon: 'document-text-outline' },
  released: { tone: 'green', icon: 'lock-open-outline' },
  changed: { tone: 'amber', icon: 'create-outline' },
  cancelled: { tone: 'red', icon: 'close-circle-outline' },
  accepted: { tone: 'blue', icon: 'thumbs-up-outline' },
  declined: { tone: 'red', icon: 'thumbs-down-outline' },
  begun: { tone: 'teal', icon: 'play-outline' },
  loaded: { tone: 'teal', icon: 'layers-outline' },
  departed: { tone: 'teal', icon: 'material:truck-outline' },
  arrived: { tone: 'green', icon: 'flag-outline' },
  ended: { tone: 'green', icon: 'checkmark-done-outline' },
};

export function DocumentStatusChip({ status }: { status: DocumentStatus }): ReactElement {
  return <ToneChip label={DOCUMENT_STATUS_NAMES[status][useLanguage()]} {...APPEARANCE_BY_STATUS[status]} />;
}

import type { DocumentRevision, DocumentTransmission } from '@stammweg/domain';
import type { ColumnTypes } from '../orders/order-tables';

const REVISION_COLUMNS: ColumnTypes<DocumentRevision> = {
  documentId: 'text',
  kind: 'text',
  haulierId: 'text',
  sequence: 'integer',
  createdAt: 'timestamptz',
  changes: 'json',
};

const TRANSMISSION_COLUMNS: ColumnTypes<DocumentTransmission> = {
  id: 'uuid',
  orderId: 'uuid',
  documentId: 'text',
  sequence: 'integer',
  senderOrgId: 'text',
  userId: 'text',
  userName: 'text',
  recipientName: 'text',
  recipientEmail: 'text',
  language: 'text',
  requestedAt: 'timestamptz',
  status: 'text',
  sentAt: 'timestamptz',
};

export const REVISIONS_TABLE = { name: 'document_revisions', columns: REVISION_COLUMNS };
export const TRANSMISSIONS_TABLE = { name: 'document_transmissions', columns: TRANSMISSION_COLUMNS };

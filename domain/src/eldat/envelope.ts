import type { DocumentKind, DocumentStatus } from '../model/document';

interface DocumentStatusEntry {
  status: DocumentStatus;
  at: string;
}

/** Where a document stands in its process and in its chain of revisions. */
export interface DocumentEnvelope {
  processId: string;
  moduleId: string;
  /** The revision that this one replaces. */
  previousModuleId: string | null;
  /** Oldest first. */
  statuses: DocumentStatusEntry[];
}

export const ELDAT_MESSAGE_BY_KIND: Record<DocumentKind, string> = {
  harvestReport: 'wood_allocation',
  transportRequest: 'transfer_order',
  freightOrder: 'transfer_order',
  deliveryNote: 'delivery_note',
};

export const ELDAT_STATUS_IDS: Record<DocumentStatus, string> = {
  created: '10',
  changed: '20',
  cancelled: '30',
  sent: '40',
  released: '40',
  accepted: '50',
  declined: '60',
  begun: '80',
  loaded: '120',
  departed: '130',
  arrived: '140',
  ended: '150',
};

/** ELDAT has instants only. A work day is the calendar day in the standard's home time zone. */
export const ELDAT_TIME_ZONE = 'Europe/Berlin';

import type { DocumentKind, DocumentStatus } from '../../model/document';
import type { LocalisedText } from '../code-lists/code-list';

export const DOCUMENT_KIND_NAMES: Record<DocumentKind, LocalisedText> = {
  harvestReport: { en: 'Harvest report', de: 'Bereitstellungsmeldung' },
  transportRequest: { en: 'Transport request', de: 'Transportanfrage' },
  freightOrder: { en: 'Freight order', de: 'Transportauftrag' },
  deliveryNote: { en: 'Delivery note', de: 'Lieferschein' },
};

export const DOCUMENT_STATUS_NAMES: Record<DocumentStatus, LocalisedText> = {
  created: { en: 'Created', de: 'Erstellt' },
  sent: { en: 'Issued', de: 'Ausgestellt' },
  released: { en: 'Released', de: 'Freigegeben' },
  changed: { en: 'Changed', de: 'Geändert' },
  cancelled: { en: 'Cancelled', de: 'Storniert' },
  accepted: { en: 'Accepted', de: 'Angenommen' },
  declined: { en: 'Declined', de: 'Abgelehnt' },
  begun: { en: 'Work begun', de: 'Begonnen' },
  loaded: { en: 'Loaded', de: 'Geladen' },
  departed: { en: 'Left the forest', de: 'Abgefahren' },
  arrived: { en: 'Arrived', de: 'Angekommen' },
  ended: { en: 'Completed', de: 'Erledigt' },
};

export const DOCUMENT_LABELS = {
  timber: { en: 'Timber', de: 'Holz' },
  places: { en: 'Places and dates', de: 'Orte und Termine' },
  parties: { en: 'Parties', de: 'Beteiligte' },
  references: { en: 'References', de: 'Referenzen' },
  pile: { en: 'Pile', de: 'Polter' },
  lot: { en: 'Lot', de: 'Los' },
  goods: { en: 'Goods', de: 'Ladung' },
  total: { en: 'Total', de: 'Summe' },
  lut: { en: 'as weighed', de: 'lutro' },
  atr: { en: 'oven-dry', de: 'atro' },
  site: { en: 'Site', de: 'Lagerort' },
  loadingPlace: { en: 'Loading place', de: 'Ladestelle' },
  unloadingPlace: { en: 'Unloading place', de: 'Entladestelle' },
  otherPlace: { en: 'Another place', de: 'Anderer Ort' },
  approachRoute: { en: 'Approach route', de: 'Anfahrtsweg' },
  exitRoute: { en: 'Exit route', de: 'Abfuhrweg' },
  window: { en: 'Pickup window', de: 'Abfuhrzeitraum' },
  completedOn: { en: 'Harvest completed', de: 'Einschlag beendet' },
  readyForPickup: { en: 'Ready for pickup', de: 'Abfuhrbereit' },
  loadedAt: { en: 'Loaded', de: 'Geladen' },
  yes: { en: 'Yes', de: 'Ja' },
  notYet: { en: 'Not yet', de: 'Noch nicht' },
  supplier: { en: 'Supplier', de: 'Lieferant' },
  client: { en: 'Client', de: 'Auftraggeber' },
  haulier: { en: 'Haulier', de: 'Fuhrunternehmer' },
  openHaulier: { en: 'Open, on the freight exchange', de: 'Offen, in der Frachtenbörse' },
  forester: { en: 'Forester', de: 'Förster' },
  contact: { en: 'Contact', de: 'Ansprechpartner' },
  driver: { en: 'Driver', de: 'Fahrer' },
  plate: { en: 'Number plate', de: 'Kennzeichen' },
  orderNumber: { en: 'Order number', de: 'Auftragsnummer' },
  sourceNumber: { en: 'Felling order', de: 'Einschlagsauftrag' },
  deliveryNumber: { en: 'Delivery number', de: 'Liefernummer' },
  eudrReference: { en: 'EUDR reference', de: 'EUDR-Referenz' },
  certificate: { en: 'Certificate', de: 'Zertifikat' },
  remark: { en: 'Remark', de: 'Bemerkung' },
} satisfies Record<string, LocalisedText>;

export type DocumentLabelKey = keyof typeof DOCUMENT_LABELS;

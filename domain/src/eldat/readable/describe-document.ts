import { sumQuantities, type Amount } from '../../lib/quantity';
import type { Language, LatLng } from '../../model/primitives';
import { getWoodCodeName, WOOD_CODE_FIELDS, type WoodCodes } from '../code-lists/wood-codes';
import {
  UNSPECIFIED_WOOD_CODES,
  type DocumentAmount,
  type DocumentCertificate,
  type DocumentContent,
  type DocumentItem,
  type DocumentParty,
  type DocumentPlace,
} from '../content';
import { groupBy } from '../group-by';
import { DOCUMENT_KIND_NAMES, DOCUMENT_LABELS, type DocumentLabelKey } from './labels';

/** The app and the PDF each bring their own formats. */
export interface DocumentLocale {
  language: Language;
  formatDay: (dateOrInstant: string) => string;
  formatTime: (instant: string) => string;
  formatAmount: (amount: Amount) => string;
  formatDistance: (distanceMeters: number) => string;
  formatCoordinates: (position: LatLng) => string;
}

export interface ReadableRow {
  /** The same in every revision of a document. */
  key: string;
  label: string;
  value: string;
  /** A quantity, shown beside `value`. */
  amount?: string;
  details: string[];
}

export interface ReadableSection {
  title: string;
  rows: ReadableRow[];
}

export interface ReadableDocument {
  title: string;
  /** Null until the hub has numbered the order. */
  number: string | null;
  sections: ReadableSection[];
}

type OptionalText = string | null | undefined | false;
/** A row's value, followed by its details. Without a value there is no row. */
type RowTexts = Partial<Record<DocumentLabelKey, OptionalText[] | null | false>>;

function dropEmptyTexts(texts: readonly OptionalText[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}

function joinTexts(texts: readonly OptionalText[], separator = ' · '): string {
  return dropEmptyTexts(texts).join(separator);
}

function buildRows(textsByKey: RowTexts, { language }: DocumentLocale): ReadableRow[] {
  return (Object.keys(textsByKey) as DocumentLabelKey[]).flatMap((key) => {
    const [value, ...details] = dropEmptyTexts(textsByKey[key] || []);
    return value ? { key, label: DOCUMENT_LABELS[key][language], value, details } : [];
  });
}

export function describeWood(codes: WoodCodes, language: Language): string {
  const fields = WOOD_CODE_FIELDS.filter((field) => codes[field] !== UNSPECIFIED_WOOD_CODES[field]);
  return joinTexts([...new Set(fields.map((field) => getWoodCodeName(field, codes[field], language)))]);
}

export function describeAmount(amount: DocumentAmount, locale: DocumentLocale): string {
  const basis = amount.tonneBasis && DOCUMENT_LABELS[amount.tonneBasis][locale.language];
  return joinTexts([locale.formatAmount(amount), basis], ' ');
}

function describeItems(items: readonly DocumentItem[], locale: DocumentLocale): ReadableRow[] {
  const { language } = locale;
  const hasSeveralLots = items.some(({ lotNumber }) => lotNumber !== items[0]?.lotNumber);
  return items.map((item) => {
    const lot = hasSeveralLots && item.lotNumber && `${DOCUMENT_LABELS.lot[language]} ${item.lotNumber}`;
    const pile = item.pileNumber && `${DOCUMENT_LABELS.pile[language]} ${item.pileNumber}`;
    const position = item.pileNumber && item.position && locale.formatCoordinates(item.position);
    const [value = '–', ...woodDetails] = dropEmptyTexts([item.articleName, describeWood(item, language)]);
    return {
      key: `item/${item.pileNumber}/${item.articleCode}`,
      label: joinTexts([lot, pile]) || DOCUMENT_LABELS.goods[language],
      value,
      amount: item.quantity > 0 ? describeAmount(item, locale) : undefined,
      details: dropEmptyTexts([...woodDetails, position, item.remark]),
    };
  });
}

/** Gives one total per unit. The two kinds of tonne are different units. */
export function describeTotals(amounts: readonly DocumentAmount[], locale: DocumentLocale): string {
  const totals = groupBy(amounts, ({ tonneBasis, unit }) => tonneBasis ?? unit).map((group) =>
    describeAmount({ ...group[0], quantity: sumQuantities(group.map(({ quantity }) => quantity)) }, locale),
  );
  return joinTexts(totals);
}

function describeTimber({ items }: DocumentContent, locale: DocumentLocale): ReadableRow[] {
  const totalRows = buildRows({ total: items.length > 1 && [describeTotals(items, locale)] }, locale);
  return [...describeItems(items, locale), ...totalRows];
}

function describePlace(place: DocumentPlace | null, locale: DocumentLocale): OptionalText[] | null {
  if (!place) return null;
  const texts = dropEmptyTexts([
    place.name,
    place.district,
    place.position && locale.formatCoordinates(place.position),
  ]);
  return texts.length > 0 ? texts : [DOCUMENT_LABELS.otherPlace[locale.language]];
}

function describePlacesAndDates(content: DocumentContent, locale: DocumentLocale): ReadableRow[] {
  const { windowStart, windowEnd, completedOn, loadedAt, approachRoute, exitRoute } = content;
  const isReport = content.kind === 'harvestReport';
  const windowDays = new Set(dropEmptyTexts([windowStart, windowEnd]));
  const texts: RowTexts = {
    [isReport ? 'site' : 'loadingPlace']: describePlace(content.site, locale),
    unloadingPlace: describePlace(content.destination, locale),
    window: [[...windowDays].map(locale.formatDay).join(' – ')],
    completedOn: [completedOn && locale.formatDay(completedOn)],
    readyForPickup: isReport && [DOCUMENT_LABELS[content.readyForPickup ? 'yes' : 'notYet'][locale.language]],
    loadedAt: [loadedAt && `${locale.formatDay(loadedAt)}, ${locale.formatTime(loadedAt)}`],
    approachRoute: approachRoute && [locale.formatDistance(approachRoute.lengthMeters)],
    exitRoute: exitRoute && [locale.formatDistance(exitRoute.lengthMeters)],
  };
  return buildRows(texts, locale);
}

function describeParty(party: DocumentParty | null): OptionalText[] {
  if (!party) return [];
  return [
    party.name,
    joinTexts(
      [party.street, joinTexts([party.postcode, party.city], ' '), party.country !== 'DE' && party.country],
      ', ',
    ),
    joinTexts([party.contactSurname, party.contactPhone]),
    party.contactEmail,
  ];
}

function describeParties(content: DocumentContent, locale: DocumentLocale): ReadableRow[] {
  const { kind, client, haulier, contact, driverName, vehicles } = content;
  const isReport = kind === 'harvestReport';
  const texts: RowTexts = {
    [isReport ? 'supplier' : 'client']: describeParty(client),
    haulier:
      kind === 'transportRequest' ? [DOCUMENT_LABELS.openHaulier[locale.language]] : describeParty(haulier),
    [isReport ? 'forester' : 'contact']: contact && [contact.name, contact.phone],
    driver: [driverName],
    plate: [joinTexts(vehicles.map(({ plate }) => plate))],
  };
  return buildRows(texts, locale);
}

/** Most certificate numbers begin with their scheme already. */
export function describeCertificate({ type, number }: DocumentCertificate): string {
  const scheme = type.toUpperCase();
  return number.toUpperCase().includes(scheme) ? number : `${scheme} ${number}`;
}

function describeReferences(content: DocumentContent, locale: DocumentLocale): ReadableRow[] {
  const { certificate } = content;
  const isDeliveryNote = content.kind === 'deliveryNote';
  const texts: RowTexts = {
    orderNumber: isDeliveryNote && [content.orderNumber],
    deliveryNumber: !isDeliveryNote && [content.deliveryNumber],
    sourceNumber: [content.sourceNumber],
    eudrReference: [content.eudrReference],
    certificate: certificate && [describeCertificate(certificate)],
    remark: [content.remark],
  };
  return buildRows(texts, locale);
}

export function getDocumentNumber({ kind, orderNumber, deliveryNumber }: DocumentContent): string | null {
  return kind === 'deliveryNote' ? deliveryNumber : orderNumber;
}

/** Puts `content` into words, for the app and the PDF alike. */
export function describeDocument(content: DocumentContent, locale: DocumentLocale): ReadableDocument {
  const { language } = locale;
  const sections = [
    { title: DOCUMENT_LABELS.timber[language], rows: describeTimber(content, locale) },
    { title: DOCUMENT_LABELS.places[language], rows: describePlacesAndDates(content, locale) },
    { title: DOCUMENT_LABELS.parties[language], rows: describeParties(content, locale) },
    { title: DOCUMENT_LABELS.references[language], rows: describeReferences(content, locale) },
  ];
  return {
    title: DOCUMENT_KIND_NAMES[content.kind][language],
    number: getDocumentNumber(content),
    sections: sections.filter(({ rows }) => rows.length > 0),
  };
}

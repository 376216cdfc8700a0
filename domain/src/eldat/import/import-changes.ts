import type { OrderChange } from '../../changes/change';
import type { OrderFieldName, OrderFields, PileInput, TransportSource } from '../../changes/inputs';
import { roundQuantity, sumQuantities } from '../../lib/quantity';
import { LIMITS } from '../../model/limits';
import type { ImportedTerm, ImportReference } from '../../model/order';
import type { LatLng } from '../../model/primitives';
import { omitRepeatedTerms } from '../../rules/import-revisions';
import { buildAmendChange, pickOrderFields } from '../../rules/order-fields';
import type { DocumentItem } from '../content';
import { calculateChecksum, deriveUuid } from '../derived-id';
import { groupBy } from '../group-by';
import { describeCertificate } from '../readable/describe-document';
import { DOCUMENT_LABELS } from '../readable/labels';
import { shortenText } from '../remarks';
import { getChoice, getDefaultChoices, type ImportChoices } from './import-choices';
import { getArticleMatchKey, type ImportPlan, type PlannedUnit } from './plan-import';

function buildReference({ reference, siteKey, destinationKey }: PlannedUnit): ImportReference {
  return { ...reference, placeKeys: destinationKey ? [siteKey, destinationKey] : [siteKey] };
}

/** A lot number that only repeats the order number is left out. */
function listLabelledNumbers({ file: { content }, language }: ImportPlan, { items }: PlannedUnit): string[] {
  const { orderNumber, deliveryNumber } = content;
  const { lotNumber } = items[0];
  const numbers = [
    { label: DOCUMENT_LABELS.orderNumber, value: orderNumber },
    { label: DOCUMENT_LABELS.lot, value: lotNumber === orderNumber ? null : lotNumber },
    { label: DOCUMENT_LABELS.deliveryNumber, value: deliveryNumber },
  ];
  return numbers.filter(({ value }) => value).map(({ label, value }) => `${label[language]} ${value}`);
}

/** The sender's own numbers go into the text, because our order and delivery numbers come from the hub. */
function buildDescription(plan: ImportPlan, unit: PlannedUnit): string {
  const { content } = plan.file;
  const origin = [content.client.name, ...listLabelledNumbers(plan, unit)].filter(Boolean).join(' · ');
  const contact = content.contact && `${content.contact.name} ${content.contact.phone}`.trim();
  const certificate = content.certificate && describeCertificate(content.certificate);
  const pileRemarks = unit.items.map(
    ({ pileNumber, remark }) => remark && [pileNumber, remark].filter(Boolean).join(': '),
  );
  const lines = new Set([origin, content.remark, contact, certificate, ...pileRemarks].filter(Boolean));
  return shortenText([...lines].join('\n'), LIMITS.maxDescriptionLength);
}

function findPosition(
  item: DocumentItem,
  plan: ImportPlan,
  unit: PlannedUnit,
  choices: ImportChoices,
): LatLng {
  const site = plan.places.find(({ key }) => key === unit.siteKey);
  const position =
    item.position ?? site?.place.position ?? site?.candidates.find(({ id }) => id === choices[unit.siteKey]);
  if (!position) throw new Error(`choices names no location for key ${unit.siteKey}`);
  return { lat: position.lat, lng: position.lng };
}

/** Items of one pile that the user mapped to one article become one line. */
function buildPiles(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices): PileInput[] {
  const piles = unit.items.map((item, index) => {
    const number = item.pileNumber ?? `#${index + 1}`;
    const articleCode = getChoice(choices, getArticleMatchKey(item));
    const id = deriveUuid('pile', unit.orderId, number, articleCode, item.unit);
    return {
      id,
      number,
      articleCode,
      quantity: item.quantity,
      unit: item.unit,
      ...findPosition(item, plan, unit, choices),
    };
  });
  return groupBy(piles, (pile) => pile.id).map((parts) => ({
    ...parts[0],
    quantity: sumQuantities(parts.map((part) => part.quantity)),
  }));
}

function buildReportChange(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices): OrderChange {
  const { completedOn, readyForPickup, eudrReference } = plan.file.content;
  return {
    kind: 'importHarvestReport',
    orderId: unit.orderId,
    locationId: getChoice(choices, unit.siteKey),
    report: {
      lines: buildPiles(plan, unit, choices),
      completedOn: completedOn ?? '',
      readyForPickup,
      note: buildDescription(plan, unit),
    },
    eudrReference,
    importReference: buildReference(unit),
  };
}

/** What the file leaves open stays as the user has set it since the last import. */
function buildTransportFields(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices): OrderFields {
  const { content } = plan.file;
  const [item] = unit.items;
  const current = unit.existing?.order;
  const line = {
    id: unit.existing?.lines[0]?.id ?? deriveUuid('line', unit.orderId),
    articleCode: getChoice(choices, getArticleMatchKey(item)),
    quantity: roundQuantity(item.quantity),
    unit: item.unit,
  };
  return {
    locationId: getChoice(choices, unit.siteKey),
    destinationId: unit.destinationKey
      ? getChoice(choices, unit.destinationKey)
      : (current?.destinationId ?? null),
    foresterId: null,
    lines: [line],
    serviceDescription: buildDescription(plan, unit),
    plannedStart: content.windowStart ?? current?.plannedStart ?? null,
    plannedEnd: content.windowEnd ?? current?.plannedEnd ?? null,
    eudrReference: content.eudrReference ?? current?.eudrReference ?? null,
  };
}

function calculateTermChecksums(plan: ImportPlan, unit: PlannedUnit): Record<ImportedTerm, string> {
  const { windowStart, windowEnd, eudrReference } = plan.file.content;
  const [item] = unit.items;
  return {
    timber: calculateChecksum([getArticleMatchKey(item), item.quantity]),
    window: calculateChecksum([windowStart, windowEnd]),
    // A colleague may import the next revision in another language.
    description: calculateChecksum(buildDescription({ ...plan, language: 'en' }, unit)),
    eudrReference: calculateChecksum(eudrReference),
  };
}

/** Returns the link to the pile with the unit's site, pile number, article and unit, if exactly one has them. */
function findPileSource(
  plan: ImportPlan,
  { siteKey, items: [item] }: PlannedUnit,
  choices: ImportChoices,
): TransportSource | null {
  const [match, ...otherMatches] = plan.roadsidePiles.filter(
    ({ pile, locationId }) =>
      locationId === getChoice(choices, siteKey) &&
      pile.number === item.pileNumber &&
      pile.articleCode === getChoice(choices, getArticleMatchKey(item)) &&
      pile.unit === item.unit,
  );
  if (!match || otherMatches.length > 0) return null;
  return { type: 'order', orderId: match.orderId, pileId: match.pile.id };
}

/** Returns the fields for which `choices` overrides the plan's default. They apply even if the file repeats them. */
function listOverriddenFields(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices): OrderFieldName[] {
  const defaultChoices = getDefaultChoices(plan);
  const isOverridden = (key: string): boolean => choices[key] !== defaultChoices[key];
  const fieldNames: OrderFieldName[] = [];
  if (isOverridden(unit.siteKey)) fieldNames.push('locationId');
  if (unit.destinationKey && isOverridden(unit.destinationKey)) fieldNames.push('destinationId');
  const articleKey = getArticleMatchKey(unit.items[0]);
  if (isOverridden(articleKey) && choices[articleKey] !== unit.existing?.order.articleCode) {
    fieldNames.push('lines');
  }
  return fieldNames;
}

function buildTransportChange(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices): OrderChange {
  const {
    orderId,
    existing,
    items: [item],
  } = unit;
  const fields = buildTransportFields(plan, unit, choices);
  const importReference = {
    ...buildReference(unit),
    termChecksums: calculateTermChecksums(plan, unit),
  };
  const externalPile = { number: item.pileNumber ?? '#1', ...findPosition(item, plan, unit, choices) };
  if (!existing) {
    const source = findPileSource(plan, unit, choices) ?? { type: 'externalPile' as const, ...externalPile };
    return { kind: 'createOrder', orderId, type: 'transport', fields, source, importReference };
  }
  const revisedFields = {
    ...omitRepeatedTerms(fields, importReference, existing.order.importReference),
    ...pickOrderFields(fields, listOverriddenFields(plan, unit, choices)),
  };
  const amendment = buildAmendChange(existing, revisedFields) ?? {
    kind: 'amendOrder',
    orderId,
    fields: {},
    baseFields: {},
  };
  // A linked transport takes its pile's position from the harvest report.
  if (existing.order.sourcePileId !== null) return { ...amendment, importReference };
  return { ...amendment, externalPile, importReference };
}

/** `choices` must have an entry for each of `listChoiceKeys(unit)`. */
export function buildUnitChange(plan: ImportPlan, unit: PlannedUnit, choices: ImportChoices): OrderChange {
  const buildChange = plan.file.content.kind === 'harvestReport' ? buildReportChange : buildTransportChange;
  return buildChange(plan, unit, choices);
}

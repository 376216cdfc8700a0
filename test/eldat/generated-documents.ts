import { LIMITS, UNITS, type Change } from '@stammweg/domain';
import { issueRevisions, WOOD_CODE_LISTS, writeEldatFile } from '@stammweg/domain/eldat';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { createRulesFixture } from '../domain/rules-fixture';
import {
  buildDeliveredLoad,
  buildHarvestReport,
  buildHaulierTarget,
  buildPile,
  EXCHANGE_TARGET,
} from '../support/change-builders';
import { buildDocumentMaster } from '../support/document-master';

const TEXT_PARTS = [
  'Müller',
  'Größe',
  'Žďár',
  '🌲',
  ' ',
  ' ',
  '"',
  '\\',
  '<b>',
  '0171 2345678',
  'ß',
  'Weg',
  '12,5',
];

function generateText(maxLength: number) {
  return fc
    .tuple(
      fc.array(fc.constantFrom(...TEXT_PARTS), { minLength: 1, maxLength: 8 }),
      fc.constantFrom(12, maxLength),
    )
    .map(([parts, length]) => `Ä${parts.join('').repeat(length)}`.slice(0, length).toWellFormed().trim());
}

function generateCode(field: keyof typeof WOOD_CODE_LISTS) {
  return fc.constantFrom(...Object.keys(WOOD_CODE_LISTS[field]));
}

const name = generateText(LIMITS.maxNameLength);
const position = fc.record({
  lat: fc.integer({ min: 47_000_000, max: 55_000_000 }).map((value) => value / 1e6),
  lng: fc.integer({ min: 6_000_000, max: 15_000_000 }).map((value) => value / 1e6),
});
const path = fc.array(position, { maxLength: 6 });

const caseArbitrary = fc.record({
  organisation: fc.record({
    name,
    street: name,
    city: name,
    contactSurname: name,
    country: fc.constantFrom('DE', 'AT', 'CH', 'CZ'),
    contactPhone: fc.constantFrom('+49 (0) 9922 / 80 44 – 12', '09922.804412', '+43 1 23456'),
    certificateType: fc.constantFrom('pefc', 'fsc', null),
  }),
  article: fc.record({
    name,
    species: generateCode('species'),
    grade: generateCode('grade'),
    use: generateCode('use'),
    quality: generateCode('quality'),
    tonneBasis: fc.constantFrom('lut', 'atr'),
  }),
  site: fc.record({ name, forestDistrict: name, approachPath: path, exitPath: path }),
  person: fc.record({ name, phone: fc.constantFrom('', 'ask at the office', '0171 2345678') }),
  unit: fc.constantFrom(...UNITS),
  hundredths: fc.integer({ min: 300, max: LIMITS.maxQuantity * 100 }),
  pileNumber: fc.oneof(fc.constant('0007'), generateText(LIMITS.maxReferenceLength)),
  pilePosition: position,
  remark: generateText(LIMITS.maxNoteLength),
  plate: generateText(LIMITS.maxPlateLength),
  eudrReference: fc.constantFrom(null, '26DEXK7Q2M4P91', 'E'.repeat(LIMITS.maxReferenceLength)),
  // Includes both days on which the clocks change.
  day: fc.constantFrom('2027-01-01', '2027-03-28', '2027-07-15', '2027-10-31', '2028-02-29'),
});

/** Takes one order family through every kind of document and every status. */
function runOrderChain(values: typeof caseArbitrary extends fc.Arbitrary<infer Values> ? Values : never) {
  const fixture = createRulesFixture();
  const { data, users, applyChanges, getOrder } = fixture;
  const { unit, remark, day, eudrReference, plate } = values;
  data.articles = {
    ...data.articles,
    spruce: { ...data.articles.spruce, ...values.article, allowedUnits: [...UNITS] },
  };
  Object.assign(data.organisations.owner, values.organisation);
  Object.assign(data.locations.site, values.site);
  for (const user of [users.forester, users.dispatcher, users.driverA]) Object.assign(user, values.person);

  const quantity = unit === 'pcs' ? Math.floor(values.hundredths / 100) : values.hundredths / 100;
  const pile = buildPile({ number: values.pileNumber, quantity, unit, ...values.pilePosition });
  const report = {
    lines: [pile, buildPile({ number: pile.number, articleCode: 'BU-IS', unit: 't' })],
    completedOn: day,
    readyForPickup: false,
  };
  const { orderId: fellingId, source } = fixture.createHarvestedOrder(report);
  const correction = { ...buildHarvestReport(fellingId, { ...report, note: remark }), eudrReference };
  applyChanges(users.forester, correction, { kind: 'releaseTimber', orderId: fellingId });

  const lines = [{ id: randomUUID(), articleCode: pile.articleCode, quantity, unit }];
  const orderId = fixture.createTransport({
    source,
    lines,
    target: EXCHANGE_TARGET,
    serviceDescription: remark,
    plannedStart: day,
    plannedEnd: day,
  });
  const target = buildHaulierTarget(data.hauliers.a);
  const parts = [Math.round(quantity * 100 - 100) / 100, 1].map((partQuantity) => ({
    id: randomUUID(),
    quantity: partQuantity,
    deliveryNumber: null,
    target,
  }));
  applyChanges(users.dispatcher, { kind: 'splitOrder', orderId, parts });
  const haulierChanges: Change[] = [
    { kind: 'declineOrder', orderId: parts[1].id, note: 'No truck free' },
    { kind: 'acceptAssignment', orderId: parts[0].id },
    ...buildDeliveredLoad(getOrder(parts[0].id).order, { quantity: 1, unit, plate, isLast: true }),
  ];
  applyChanges(users.driverA, ...haulierChanges);
  return fixture;
}

function issueAllDocuments({ data, orders, locations }: ReturnType<typeof createRulesFixture>) {
  orders.listChangedOrders().forEach((aggregate, index) => {
    const deliveryNumber = aggregate.order.type === 'transport' ? `000004${index}` : null;
    orders.putOrder({
      ...aggregate,
      order: { ...aggregate.order, number: `X-0000${index}`, deliveryNumber },
    });
  });
  const context = { orders, master: buildDocumentMaster(data, locations) };
  return orders
    .listChangedOrders()
    .flatMap(({ order }) => issueRevisions(orders.listWrittenStates(order.id), context));
}

/** Returns more than 1,000 documents. The seed fixes everything in them but ids and times. */
export function generateDocuments() {
  return fc
    .sample(caseArbitrary, { seed: 20_270_108, numRuns: 80 })
    .flatMap((values) => issueAllDocuments(runOrderChain(values)))
    .map((issued) => ({ ...issued, fileText: writeEldatFile(issued.content, issued.envelope) }));
}

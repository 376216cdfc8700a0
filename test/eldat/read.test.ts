import { calculateCourse } from '@stammweg/domain';
import { assertImportable, readEldatFile, summariseEldatFile } from '@stammweg/domain/eldat';

import { describe, expect, test } from 'vitest';
import { editSample, loadSample, readText } from './sample-files';
import expectedSummaries from './samples/expected.json';

const POSITION = { longitude: 13.2871, latitude: 49.0412, crs: '4326' };

function buildAmount(amount_value: number, amount_unit: string) {
  return { amount_value, amount_unit };
}

function buildProduct(overrides = {}) {
  const quality = [{ qual_type: 'b', qual_rat: 100 }];
  return {
    species: 'fi',
    quality,
    grade: 'fl',
    use: 'sg',
    amount: buildAmount(10, 'fmo'),
    coordinate: POSITION,
    ...overrides,
  };
}

/** Reads a 1.0.3 report whose only pile has these products. */
function readPile(products: object[], pileFields = {}) {
  const fileText = editSample('harvest-report', ({ wood_data }) => {
    const wood_id = [{ wood_id_type: 'pol', wood_id_no: '001' }];
    wood_data.allocated_pile = [{ wood_id, product_data: products.map(buildProduct), ...pileFields }];
  });
  return readText(fileText).content.items;
}

/** Reads a 1.0.2 report whose only pile has these products. */
function readOldPile(products: [aggregationType: string, definition: object][]) {
  const fileText = editSample('harvest-report-1.0.2', ({ wood_data }) => {
    wood_data[0].allocated_wood[0].product_data = products.map(([aggregation_type, definition]) => ({
      aggregation_type,
      wood_definition: buildProduct(definition),
    }));
  });
  return readText(fileText).content.items;
}

describe.each(Object.entries(expectedSummaries))('%s', (fileName, expectedSummary) => {
  const fileText = loadSample(fileName.replace('.eldat', ''));

  test('reads as expected.json says', () => {
    expect(summariseEldatFile(readText(fileText))).toEqual(expectedSummary);
  });

  test('reads the same with a byte-order mark and Windows line ends', () => {
    expect(readText(`\uFEFF${fileText.replace(/\n/g, '\r\n')}`)).toEqual(readText(fileText));
  });
});

describe('amounts', () => {
  test.each([
    ['fmo', 'fm', null],
    ['rmm', 'rm', null],
    ['srm', 'srm', null],
    ['stk', 'pcs', null],
    ['lut', 't', 'lut'],
    ['atr', 't', 'atr'],
  ])('reads %s as %s', (code, unit, tonneBasis) => {
    expect(readPile([{ amount: buildAmount(7, code) }])).toMatchObject([{ quantity: 7, unit, tonneBasis }]);
  });

  test('takes the volume among several amounts', () => {
    const amount = [buildAmount(41, 'stk'), buildAmount(20, 'lut'), buildAmount(45.5, 'rmm')];
    expect(readOldPile([['pol', { amount }]])).toMatchObject([{ quantity: 45.5, unit: 'rm' }]);
  });

  test('passes over a volume of 0', () => {
    const amount = [buildAmount(0, 'fmo'), buildAmount(45.5, 'rmm')];
    expect(readOldPile([['pol', { amount }]])).toMatchObject([{ quantity: 45.5, unit: 'rm' }]);
  });

  test('takes a product in pieces beside the same product in fm as a second measure', () => {
    expect(readPile([{ amount: buildAmount(41, 'stk') }, {}])).toMatchObject([{ quantity: 10, unit: 'fm' }]);
  });

  test('gives notice of plain cubic metres', () => {
    const file = readText(loadSample('freight-order').replace('"fmo"', '"cbm"'));
    expect(file).toMatchObject({ notices: ['cubicMetres'], content: { items: [{ unit: 'fm' }] } });
  });

  test('refuses a unit that we lack, by name', () => {
    expect(() => readPile([{ amount: buildAmount(90, 'lfm') }])).toThrow(
      expect.objectContaining({
        code: 'unsupportedUnit',
        subject: 'lfm',
      }),
    );
  });
});

describe('articles on a pile', () => {
  test('gives a row per article', () => {
    expect(readPile([{}, { species: 'ta', amount: buildAmount(4, 'fmo') }])).toMatchObject([
      { pileNumber: '001', species: 'fi', quantity: 10 },
      { pileNumber: '001', species: 'ta', quantity: 4 },
    ]);
  });

  test('counts timber once that is listed per pile and again per log', () => {
    const log = { amount: buildAmount(5, 'fmo') };
    expect(
      readOldPile([
        ['ein', log],
        ['ein', log],
        ['pol', {}],
      ]),
    ).toMatchObject([{ quantity: 10 }]);
  });

  test('adds up the single logs of one article', () => {
    const logs = [0.1, 0.2].map(
      (volume) => ['ein', { amount: buildAmount(volume, 'fmo') }] as [string, object],
    );
    expect(readOldPile(logs)).toMatchObject([{ quantity: 0.3 }]);
  });

  test('takes the quality with the largest share', () => {
    const quality = [
      { qual_type: 'b', qual_rat: 30 },
      { qual_type: 'c', qual_rat: 70 },
    ];
    expect(readPile([{ quality }])).toMatchObject([{ quality: 'c' }]);
  });
});

describe('species in the measurement block', () => {
  const estimate = [
    { species: 'ta', species_quality: 20 },
    { species: 'ki', species_quality: 80 },
  ];
  const log = [{ species: 'ta' }, { species: 'ki' }, { species: 'ki' }];

  test.each([
    ['measurement_type_single_log', { log }],
    ['measurement_type_harvester', { log }],
    ['measurement_type_surfaces', { estimate, pile_front: [2.1] }],
    ['measurement_type_mid_sample', { estimate, sample: [31] }],
    ['measurement_type_sectional', { estimate, sample: [2.1] }],
    ['measurement_type_photo_optical', { estimate, sample: 'any value' }],
    [
      'measurement_type_crane',
      {
        sample: [
          { species: 'ta', weighed_sample: 1 },
          { species: 'ki', weighed_sample: 9 },
        ],
      },
    ],
  ])('takes the largest share of %s', (type, measurement) => {
    const items = readPile([{ species: undefined }], { forest_measured: { [type]: measurement } });
    expect(items).toMatchObject([{ species: 'ki' }]);
  });

  test('gives each product the species that was measured in its quality', () => {
    const measurement = {
      estimate: [
        { species: 'bu', species_quality: 50, quality_definition: { qual_type: 'in' } },
        { species: 'ei', species_quality: 50, quality_definition: { qual_type: 'b' } },
      ],
    };
    const products = ['b', 'in'].map((qual_type) => ({ species: undefined, quality: [{ qual_type }] }));
    const items = readPile(products, { forest_measured: { measurement_type_sectional: measurement } });
    expect(items).toMatchObject([{ species: 'ei' }, { species: 'bu' }]);
  });
});

describe('pile numbers', () => {
  test('prefers the number on the product', () => {
    const wood_id = [{ wood_id_type: 'pol', wood_id_no: '0042' }];
    expect(readPile([{ wood_id }])).toMatchObject([{ pileNumber: '0042', lotNumber: '2026-0412' }]);
  });

  test('finds the pile number among other ids', () => {
    const wood_id = [
      { wood_id_type: 'los', wood_id_no: '9' },
      { wood_id_type: 'pol', wood_id_no: '007' },
    ];
    expect(readPile([{}], { wood_id })).toMatchObject([{ pileNumber: '007', lotNumber: '9' }]);
  });
});

describe('positions', () => {
  // The projected values were calculated with PROJ.
  test.each([
    ['25832', 448290, 5372112, 48.5, 8.3],
    ['25833', 419283, 5861821, 52.9, 13.8],
    ['25833', 33419283, 5861821, 52.9, 13.8],
    ['EPSG:32632', 448290, 5372112, 48.5, 8.3],
    ['31466', 2535592, 5585021, 50.4, 6.5],
    ['31467', 3448345, 5373821, 48.5, 8.3],
    ['31468', 4594208, 5434567, 49.0412, 13.2871],
    ['31469', 5479258, 5696184, 51.4, 14.7],
  ])('converts %s %d %d to within 3 m', (crs, longitude, latitude, lat, lng) => {
    const [item] = readPile([{ coordinate: { crs, longitude, latitude } }]);
    expect(calculateCourse(item.position!, { lat, lng }).distanceMeters).toBeLessThanOrEqual(3);
  });

  test('refuses an unknown system by name', () => {
    expect(() => readPile([{ coordinate: { ...POSITION, crs: '2056' } }])).toThrow(
      expect.objectContaining({ code: 'unknownCoordinateSystem', subject: '2056' }),
    );
  });

  test.each([
    ['metres labelled as degrees', { crs: '4326', longitude: 374820, latitude: 5433449 }],
    ['degrees labelled as UTM', { ...POSITION, crs: '25832' }],
    ['swapped degrees', { crs: '4326', longitude: 49.04, latitude: 13.28 }],
    ['swapped UTM axes', { crs: '25833', longitude: 5433449, latitude: 374820 }],
    ['a huge UTM value', { crs: '25833', longitude: 1e300, latitude: 1e300 }],
  ])('refuses %s', (_name, coordinate) => {
    expect(() => readPile([{ coordinate }])).toThrow(
      expect.objectContaining({ code: 'implausiblePosition' }),
    );
  });

  test('converts a route', () => {
    const fileText = editSample('freight-order', ({ transfer_address }) => {
      const route = [
        { longitude: 419283, latitude: 5861821 },
        { longitude: 374820, latitude: 5433449 },
      ];
      transfer_address.loading_location.route_definition = { crs: '25833', route };
    });
    expect(readText(fileText).content.approachRoute?.path[1]).toEqual({ lat: 49.0412, lng: 13.2871 });
  });
});

test.each([
  ['2026-02-09T23:00:00Z', '2026-02-10'],
  ['2026-07-09T22:00:00.000Z', '2026-07-10'],
  ['2026-02-09T22:59:59Z', '2026-02-09'],
  ['2026-02-09T23:59:59Z', '2026-02-09'],
  ['2026-02-10T00:00:00+02:00', '2026-02-10'],
  ['2026-02-09T19:00:00-04:00', '2026-02-10'],
  ['2026-02-10 08:00:00+0100', '2026-02-10'],
  ['2026-02-10', '2026-02-10'],
])('reads the day of %s as %s', (dateTime, expectedDay) => {
  const fileText = editSample('harvest-report', ({ wood_data }) => (wood_data.felling_date = dateTime));
  expect(readText(fileText).content.completedOn).toBe(expectedDay);
});

test('reads the piles of a 1.0.2 delivery note', () => {
  const { pile_data } = JSON.parse(loadSample('freight-order')).document.eldat.transfer_order;
  const fileText = editSample('delivery-note', (message) => (message.origin = [{ pile_data }]));
  expect(readText(fileText).content.items).toMatchObject([{ pileNumber: '001', quantity: 62.4 }]);
});

describe('other files', () => {
  const buildMessageFile = (name: string) =>
    JSON.stringify({ document: { meta: {}, eldat: { [name]: {} } } });

  test.each([
    ['invoice', Buffer.from(buildMessageFile('clearing'))],
    ['measurementProtocol', Buffer.from(buildMessageFile('measurement_journal'))],
    ['xmlFormat', Buffer.from('<?xml version="1.0" encoding="ISO-8859-1"?><ELDAT>Säge</ELDAT>', 'latin1')],
    ['csvFormat', Buffer.from('"ELDAT";"2.0";"Sägewerk"\r\n', 'latin1')],
    ['brokenJson', Buffer.from(loadSample('freight-order').slice(0, 900))],
    ['wrongEncoding', Buffer.from(loadSample('freight-order'), 'latin1')],
    ['tooLarge', Buffer.alloc(10 * 1024 * 1024 + 1, ' ')],
    ['empty', Buffer.from('\n')],
    ['notEldat', Buffer.from('%PDF-1.7, binary, data')],
    ['notEldat', Buffer.from('['.repeat(50_000) + ']'.repeat(50_000))],
    ['invalidField', Buffer.from(buildMessageFile('wood_allocation'))],
  ])('refuses a file with the code %s', (code, bytes) => {
    expect(() => readEldatFile(bytes)).toThrow(expect.objectContaining({ code }));
  });

  test('names the path of an invalid field', () => {
    expect(() => readPile([{ amount: buildAmount(-1, 'fmo') }])).toThrow(/product_data.*amount_value/);
  });

  test.each([
    ['deliveryNote', loadSample('delivery-note')],
    ['unusableQuantity', loadSample('freight-order').replace('62.4', '0')],
  ])('reads but does not import a file with the code %s', (code, fileText) => {
    const file = readText(fileText);
    expect(() => assertImportable(file)).toThrow(expect.objectContaining({ code }));
  });
});

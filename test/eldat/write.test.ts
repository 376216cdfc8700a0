import { UNITS } from '@stammweg/domain';
import { listDocumentProblems, type DocumentContent } from '@stammweg/domain/eldat';
import { describe, expect, test } from 'vitest';
import { createEldatValidator, ELDAT_SCHEMA_HINT, isEldatSchemaMissing } from '../support/eldat-schema';
import { generateDocuments } from './generated-documents';
import { loadSample, readText } from './sample-files';

const documents = generateDocuments();

function listDistinctValues(getValue: (document: (typeof documents)[number]) => unknown) {
  return [...new Set(documents.map(getValue))].sort();
}

/** Leaves out free text, which may be shortened, and a delivery note's goods, for which ELDAT has no field. */
function selectExactValues({ client, haulier, contact, site, remark, items, ...content }: DocumentContent) {
  return {
    ...content,
    driverName: content.driverName?.split(/ +/),
    parties: [client.name, client.street, client.city, haulier?.name],
    site: content.kind === 'harvestReport' ? site?.district : site,
    items: content.kind === 'deliveryNote' ? [] : items.map(({ articleName, ...item }) => item),
  };
}

describe('generated documents', () => {
  test('number at least 1,000', () => {
    expect(documents.length).toBeGreaterThanOrEqual(1_000);
  });

  test('cover every unit', () => {
    expect(listDistinctValues(({ content }) => content.items[0].unit)).toEqual([...UNITS].sort());
  });

  test('cover every status that the hub issues', () => {
    expect(listDistinctValues(({ status }) => status).join(' ')).toBe(
      'accepted arrived begun cancelled changed declined departed ended loaded released sent',
    );
  });

  test('have no blocking problem', () => {
    const problems = documents.flatMap(({ content }) => listDocumentProblems(content));
    expect(problems.filter(({ isBlocking }) => isBlocking)).toEqual([]);
  });

  test('validate against the official 1.0.3 schema', ({ skip }) => {
    skip(isEldatSchemaMissing, ELDAT_SCHEMA_HINT);
    expect(documents.map(({ fileText }) => fileText).flatMap(createEldatValidator())).toEqual([]);
  });

  test('read back with the same piles, quantities, units, positions, routes, dates and numbers', () => {
    for (const { content, fileText } of documents) {
      expect(selectExactValues(readText(fileText).content)).toEqual(selectExactValues(content));
    }
  });

  test('read back with the same process and chain', () => {
    for (const {
      envelope: { statuses, ...ids },
      fileText,
    } of documents) {
      expect(readText(fileText)).toMatchObject(ids);
    }
  });

  test('mark a later release as abf and every other report as hba', () => {
    const reports = documents.filter(({ content }) => content.kind === 'harvestReport');
    const pairs = reports.map(
      ({ status, fileText }) => `${status} ${JSON.parse(fileText).document.eldat.wood_allocation.doc_type}`,
    );
    expect([...new Set(pairs)]).toEqual(['sent hba', 'changed hba', 'released abf']);
  });
});

test('the schema check catches a species that 1.0.3 lets through', ({ skip }) => {
  skip(isEldatSchemaMissing, ELDAT_SCHEMA_HINT);
  const errors = createEldatValidator()(loadSample('freight-order').replace('"fi"', '"banana"'));
  expect(errors).toEqual([expect.stringContaining('definitions/species')]);
});

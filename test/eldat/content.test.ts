import { createDocumentLocale } from '@stammweg/backend/src/documents/document-locale';
import {
  buildDraftContent,
  compareDocuments,
  listArticleProblems,
  listDocumentProblems,
  listOrganisationProblems,
  writeEldatFile,
  type DocumentDraft,
} from '@stammweg/domain/eldat';
import { describe, expect, test } from 'vitest';
import { buildPile } from '../support/change-builders';
import { buildScenarioData } from '../support/scenario-data';
import { readText } from './sample-files';

const data = buildScenarioData();
const { owner } = data.organisations;
const pile = buildPile();
const REPORT: DocumentDraft = {
  kind: 'harvestReport',
  locationId: data.locations.site.id,
  lines: [pile],
  completedOn: '2027-01-08',
};
const REQUEST: DocumentDraft = {
  ...REPORT,
  kind: 'transportRequest',
  completedOn: null,
  destinationId: data.locations.mill.id,
  plannedStart: '2027-01-11',
  plannedEnd: '2027-01-15',
};

function buildContent(draft: DocumentDraft, organisation = owner) {
  const order = { orgId: owner.id, number: 'T-00001', creatorId: data.users.client.id, foresterId: null };
  return buildDraftContent(draft, order, async () => ({
    articles: Object.values(data.articles),
    locations: Object.values(data.locations),
    hauliers: [],
    organisations: [organisation],
    people: [],
  }));
}

describe('master data checks', () => {
  test.each([
    ['country', 'BR'],
    ['postcode', ''],
    ['contactPhone', 'ask at the office'],
    ['certificateNumber', null],
  ])('name an organisation’s unusable %s', (field, value) => {
    expect(listOrganisationProblems({ ...owner, [field]: value })).toMatchObject([{ field }]);
  });

  test('accept a phone number as people type it', () => {
    expect(listOrganisationProblems({ ...owner, contactPhone: '+49 (0) 9922 / 80 44 – 12' })).toEqual([]);
  });

  test.each(['banana', 'constructor'])('refuse the species %s', (species) => {
    expect(listArticleProblems({ ...data.articles.spruce, species })).toMatchObject([{ field: 'species' }]);
  });
});

describe('problems', () => {
  test.each([REPORT, REQUEST])('are none for a complete $kind', async (draft) => {
    expect(listDocumentProblems(await buildContent(draft))).toEqual([]);
  });

  test('name what an empty request lacks', async () => {
    const problems = listDocumentProblems(await buildContent({ kind: 'transportRequest' }));
    expect(problems.map(({ code }) => code)).toEqual([
      'siteMissing',
      'destinationMissing',
      'windowMissing',
      'timberMissing',
    ]);
  });

  test('name the pile that has no position', async () => {
    const content = await buildContent({ ...REPORT, lines: [{ ...pile, lat: null }] });
    expect(listDocumentProblems(content)).toMatchObject([
      { code: 'pilePositionMissing', subject: '001', supplier: 'author' },
    ]);
  });

  test('refer a missing postcode to the operator', async () => {
    const content = await buildContent(REPORT, { ...owner, postcode: '' });
    expect(listDocumentProblems(content)).toMatchObject([
      { code: 'addressIncomplete', subject: owner.name, supplier: 'operator' },
    ]);
  });

  test('warn of a remark that the file will shorten', async () => {
    const content = await buildContent({ ...REQUEST, remark: 'Weg '.repeat(70) });
    expect(listDocumentProblems(content)).toMatchObject([{ code: 'remarkShortened', isBlocking: false }]);
  });
});

test('a shortened remark ends in an ellipsis and never in part of a number', async () => {
  const envelope = { processId: 'process', moduleId: 'module', previousModuleId: null, statuses: [] };
  for (let paddingLength = 228; paddingLength < 250; paddingLength++) {
    const remark = `${'x'.repeat(paddingLength)} Tel. +49 171 / 234 5678 ${'y'.repeat(40)}`;
    const fileText = writeEldatFile(
      await buildContent({ ...REQUEST, kind: 'freightOrder', remark }),
      envelope,
    );
    expect(readText(fileText).content.remark).toMatch(/^x+ Tel\.( \+49 171 \/ 234 5678 y+)?…$/);
  }
});

describe('comparing revisions', () => {
  async function compareDrafts(before: DocumentDraft, after: DocumentDraft) {
    return compareDocuments(
      await buildContent(before),
      await buildContent(after),
      createDocumentLocale('de', 'Europe/Berlin'),
    );
  }

  test('shows only the quantity if only that changed', async () => {
    const differences = await compareDrafts(REPORT, { ...REPORT, lines: [{ ...pile, quantity: 62.4 }] });
    expect(differences).toMatchObject([{ label: 'Polter 001', before: '100 Fm', after: '62,4 Fm' }]);
  });

  test('shows a removed pile', async () => {
    const differences = await compareDrafts(
      { ...REPORT, lines: [pile, buildPile({ number: '002' })] },
      REPORT,
    );
    expect(differences).toMatchObject([
      { label: 'Polter 002', before: 'Spruce sawlogs · 100 Fm', after: '' },
    ]);
  });

  test('shows another destination by its name', async () => {
    const differences = await compareDrafts(REQUEST, { ...REQUEST, destinationId: data.locations.pickup.id });
    expect(differences).toMatchObject([
      { label: 'Entladestelle', before: 'Sägewerk Talmühle', after: 'Polterplatz Eichberg' },
    ]);
  });
});

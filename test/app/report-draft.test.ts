import { resolveReportDraft } from '@stammweg/frontend/app/harvest/form/report-draft';
import { expect, test } from 'vitest';

test.each([
  { draftReference: '', expectedReference: 'CLIENT' },
  { draftReference: 'FORESTER', expectedReference: 'FORESTER' },
])(
  'after the client enters an EUDR reference, a draft with $draftReference opens with $expectedReference',
  ({ draftReference, expectedReference }) => {
    const base = { reportFingerprint: 'unchanged', eudrReference: '' };
    const values = {
      lines: [],
      completedOn: '2027-01-09',
      readyForPickup: true,
      note: '',
      eudrReference: draftReference,
    };

    const draft = resolveReportDraft({ base, values }, { ...base, eudrReference: 'CLIENT' });

    expect(draft.values?.eudrReference).toBe(expectedReference);
  },
);

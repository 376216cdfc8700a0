import type { Language, Unit } from '@stammweg/domain';

export const UNIT_LABELS: Record<Language, Record<Unit, string>> = {
  en: { fm: 'fm', rm: 'rm', srm: 'srm', t: 't', pcs: 'pcs' },
  de: { fm: 'Fm', rm: 'Rm', srm: 'Srm', t: 't', pcs: 'Stk.' },
};

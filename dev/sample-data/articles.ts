import type { Article, Unit } from '@stammweg/domain';
import type { SampleRecord } from './organisations';

type ArticleRow = [
  code: string,
  name: string,
  woodType: string,
  allowedUnits: Unit[],
  species: string,
  grade: string,
  use: string,
  quality: string,
];

const ARTICLE_ROWS: ArticleRow[] = [
  ['FI-SG', 'Spruce sawlogs', 'Spruce', ['fm', 'pcs'], 'fi', 'fl', 'sg', 'bc'],
  ['FI-ST', 'Spruce long logs', 'Spruce', ['fm', 'pcs'], 'fi', 'st', 'sg', 'b'],
  ['FI-IS', 'Spruce pulpwood', 'Spruce', ['rm', 't'], 'fi', 'is', 'ih', 'in'],
  ['TA-SG', 'Fir sawlogs', 'Fir', ['fm'], 'ta', 'fl', 'sg', 'bc'],
  ['KI-PA', 'Pine pallet wood', 'Pine', ['fm', 'rm'], 'ki', 'fl', 'pa', 'd'],
  ['BU-ST', 'Beech sawlogs', 'Beech', ['fm', 'pcs'], 'bu', 'st', 'sg', 'b'],
  ['BU-IS', 'Beech pulpwood', 'Beech', ['rm', 't'], 'bu', 'is', 'ih', 'in'],
  ['NH-HS', 'Softwood chips', 'Softwood', ['srm', 't'], 'ndh', 'hs', 'eh', 'in'],
];

export const SAMPLE_ARTICLES: SampleRecord<Article>[] = ARTICLE_ROWS.map(
  ([code, name, woodType, allowedUnits, species, grade, use, quality]) => ({
    code,
    name,
    woodType,
    allowedUnits,
    species,
    grade,
    use,
    quality,
    tonneBasis: use === 'ih' ? 'atr' : 'lut',
    active: true,
  }),
);

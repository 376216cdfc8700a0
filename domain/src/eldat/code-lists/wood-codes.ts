import type { Article } from '../../model/master-data';
import type { Language } from '../../model/primitives';
import { GRADE_NAMES, QUALITY_NAMES, USE_NAMES } from './assortment';
import { findCodeNames, type CodeList } from './code-list';
import { SPECIES_NAMES } from './species';

export const WOOD_CODE_FIELDS = ['species', 'grade', 'use', 'quality'] as const;
export type WoodCodeField = (typeof WOOD_CODE_FIELDS)[number];
export type WoodCodes = Pick<Article, WoodCodeField>;

export const WOOD_CODE_LISTS: Record<WoodCodeField, CodeList> = {
  species: SPECIES_NAMES,
  grade: GRADE_NAMES,
  use: USE_NAMES,
  quality: QUALITY_NAMES,
};

export function isWoodCode(field: WoodCodeField, code: string): boolean {
  return findCodeNames(WOOD_CODE_LISTS[field], code) !== undefined;
}

/** Returns `code` itself if the standard does not list it. */
export function getWoodCodeName(field: WoodCodeField, code: string, language: Language): string {
  return findCodeNames(WOOD_CODE_LISTS[field], code)?.[language] ?? code;
}

import { z } from 'zod';
import { locationSchema, organisationSchema, type Location, type Organisation } from '../model/master-data';
import { isWoodCode, WOOD_CODE_FIELDS, type WoodCodeField, type WoodCodes } from './code-lists/wood-codes';

export interface MasterDataProblem {
  /** The key of the record that must change. */
  field: string;
  message: string;
}

const COUNTRY_CODES =
  'AT BE BG BY CA CH CX CZ DE DK EE ES FI FR GB GE GR HR HU IE IS IT LI LT LU LV NL NO PL PT RO RS RU SE SI SK UA US'.split(
    ' ',
  );

const WOOD_CODE_EXAMPLES: Record<WoodCodeField, string> = {
  species: 'fi, ki, ta, bu or ei',
  grade: 'st, fl, is, il or hs',
  use: 'sg, ih, eh or pa',
  quality: 'a, b, bc, c or in',
};

/** Rewrites `phone` in the characters that ELDAT allows, or returns null if it is no phone number. */
export function toEldatPhone(phone: string): string | null {
  const spacedPhone = phone
    .replace(/^(\+\d+)\s*\(0\)/, '$1 ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\s().]+/g, ' ')
    .trim();
  const candidates = [spacedPhone, spacedPhone.replace(/ /g, '')];
  return candidates.find((candidate) => /^\+?(?=.*\d)[0-9 /-]{5,20}$/.test(candidate)) ?? null;
}

const eldatOrganisationSchema = organisationSchema
  .omit({ id: true, type: true, hubId: true, active: true, updatedAt: true })
  .extend({
    country: z.enum(COUNTRY_CODES, 'Expected a country code that ELDAT lists, such as DE, AT, CH or CZ'),
    contactPhone: z
      .string()
      .refine((phone) => toEldatPhone(phone) !== null, 'Expected one phone number of 5 to 20 digits'),
  })
  .refine(
    (organisation) => organisation.certificateType === null || organisation.certificateNumber !== null,
    {
      path: ['certificateNumber'],
      message: 'Required when certificateType is set',
    },
  )
  .refine(
    (organisation) => organisation.certificateNumber === null || organisation.certificateType !== null,
    {
      path: ['certificateType'],
      message: 'Required when certificateNumber is set',
    },
  );

const eldatLocationSchema = locationSchema
  .pick({ name: true, lat: true, lng: true })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    message: 'Expected a real position, not 0, 0',
  });

function listSchemaProblems(schema: z.ZodType, record: unknown): MasterDataProblem[] {
  const issues = schema.safeParse(record).error?.issues ?? [];
  return issues.map(({ path, message }) => ({ field: path.join('.'), message }));
}

/** Returns what keeps `organisation` out of a valid ELDAT document. */
export function listOrganisationProblems(
  organisation: Pick<Organisation, keyof typeof eldatOrganisationSchema.shape>,
): MasterDataProblem[] {
  return listSchemaProblems(eldatOrganisationSchema, organisation);
}

/** Returns what keeps `location` out of a valid ELDAT document. */
export function listLocationProblems(location: Pick<Location, 'name' | 'lat' | 'lng'>): MasterDataProblem[] {
  return listSchemaProblems(eldatLocationSchema, location);
}

/** Returns what keeps `article` out of a valid ELDAT document. */
export function listArticleProblems(article: WoodCodes): MasterDataProblem[] {
  return WOOD_CODE_FIELDS.filter((field) => !isWoodCode(field, article[field])).map((field) => ({
    field,
    message: `Expected an ELDAT ${field} code, such as ${WOOD_CODE_EXAMPLES[field]}`,
  }));
}

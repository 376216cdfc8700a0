import { z } from 'zod';
import { roundQuantity } from '../lib/quantity';
import { LIMITS } from './limits';

export const ROLES = ['client', 'forester', 'dispatcher', 'haulier'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const UNITS = ['fm', 'rm', 'srm', 't', 'pcs'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

export const LANGUAGES = ['en', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** PostgreSQL stores neither NUL nor an unpaired UTF-16 surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => removeUnstorableCharacters(text) === text, 'Contains NUL or an unpaired surrogate');
}

export const uuidSchema = z.uuid().lowercase();
/** The id or code of a master record. */
export const masterIdSchema = createTextSchema(64).min(1);
export const nameSchema = createTextSchema(LIMITS.maxNameLength).min(1);
export const noteTextSchema = createTextSchema(LIMITS.maxNoteLength);
export const referenceSchema = createTextSchema(LIMITS.maxReferenceLength).min(1);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

function hasSupportedYear(isoValue: string): boolean {
  return isoValue >= '1970' && isoValue < '2200';
}
const UNSUPPORTED_YEAR_MESSAGE = 'Year must be between 1970 and 2199';

/** A work day as YYYY-MM-DD, without a time zone. */
export const plainDateSchema = z.iso.date().refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

/** A UTC instant, normalised to `Date.toISOString()` so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE)
  .transform((value) => new Date(value).toISOString());

export const nonNegativeQuantitySchema = z
  .number()
  .min(0)
  .max(LIMITS.maxQuantity)
  .refine((value) => roundQuantity(value) === value, 'At most 2 decimal places');
export const quantitySchema = nonNegativeQuantitySchema.positive();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type LatLng = z.infer<typeof latLngSchema>;
export const routePathSchema = z.array(latLngSchema).max(LIMITS.maxRoutePoints);

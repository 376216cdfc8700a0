import { z } from 'zod';
import { LIMITS } from './limits';
import {
  createTextSchema,
  emailSchema,
  instantSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  masterIdSchema,
  nameSchema,
  roleSchema,
  routePathSchema,
  unitSchema,
} from './primitives';

/** Master records are deactivated, never deleted, so that old orders keep their references. */
const masterRecordShape = { active: z.boolean(), updatedAt: instantSchema };
const phoneSchema = createTextSchema(30);

export const userSchema = z.object({
  id: masterIdSchema,
  email: emailSchema,
  name: nameSchema,
  phone: phoneSchema,
  orgId: masterIdSchema,
  roles: z.array(roleSchema),
  /** The haulier record of the user's organisation, whatever the user's roles. */
  haulierId: masterIdSchema.nullable(),
  language: languageSchema,
  emailNotifications: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** The part of a user that the rules depend on. */
export type Actor = Pick<User, 'id' | 'name' | 'orgId' | 'roles' | 'haulierId'>;

export const ORGANISATION_TYPES = [
  'forestOwner',
  'association',
  'forestService',
  'timberBuyer',
  'haulier',
] as const;

export const organisationSchema = z.object({
  id: masterIdSchema,
  name: nameSchema,
  type: z.enum(ORGANISATION_TYPES),
  /** The operator's key for the organisation. */
  hubId: masterIdSchema,
  street: nameSchema,
  postcode: z.string().regex(/^[0-9a-zA-Z]{3,10}$/, 'Expected 3 to 10 letters or digits'),
  city: nameSchema,
  country: z.string().regex(/^[A-Z]{2}$/, 'Expected a two-letter ISO 3166 code'),
  contactSurname: nameSchema,
  contactPhone: phoneSchema.min(1),
  contactEmail: emailSchema,
  certificateType: z.enum(['pefc', 'fsc']).nullable(),
  certificateNumber: createTextSchema(30).min(1).nullable(),
  ...masterRecordShape,
});
export type Organisation = z.infer<typeof organisationSchema>;

/** Somebody who can be called about an order. */
export const personSchema = z.object({
  id: masterIdSchema,
  orgId: masterIdSchema,
  name: nameSchema,
  phone: phoneSchema,
});
export type Person = z.infer<typeof personSchema>;

export const foresterSchema = personSchema.extend(masterRecordShape);
export type Forester = z.infer<typeof foresterSchema>;

export const LOCATION_KINDS = ['pickup', 'harvestSite', 'destination'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const locationSchema = z.object({
  id: masterIdSchema,
  /** Null for a public location of the hub, such as a mill. */
  orgId: masterIdSchema.nullable(),
  kind: z.enum(LOCATION_KINDS),
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  forestDistrict: createTextSchema(LIMITS.maxNameLength),
  defaultForesterId: masterIdSchema.nullable(),
  approachPath: routePathSchema,
  exitPath: routePathSchema,
  ...masterRecordShape,
});
export type Location = z.infer<typeof locationSchema>;

/** An organisation has at most one haulier record. */
export const haulierSchema = z.object({
  id: masterIdSchema,
  orgId: masterIdSchema,
  name: nameSchema,
  vehicleTypes: z.array(nameSchema),
  ...masterRecordShape,
});
export type Haulier = z.infer<typeof haulierSchema>;

export const articleSchema = z.object({
  code: masterIdSchema,
  name: nameSchema,
  woodType: nameSchema,
  allowedUnits: z.array(unitSchema).min(1),
  species: masterIdSchema,
  grade: masterIdSchema,
  use: masterIdSchema,
  quality: masterIdSchema,
  /** Whether a tonne of this article is as weighed (`lut`) or oven-dry (`atr`). */
  tonneBasis: z.enum(['lut', 'atr']),
  ...masterRecordShape,
});
export type Article = z.infer<typeof articleSchema>;

import { z } from 'zod';
import { LIMITS } from '../model/limits';
import { IMPORTED_TERMS } from '../model/order';
import {
  createTextSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  masterIdSchema,
  noteTextSchema,
  plainDateSchema,
  quantitySchema,
  referenceSchema,
  unitSchema,
  uuidSchema,
} from '../model/primitives';

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}
const DUPLICATE_ID_MESSAGE = 'Contains the same id twice';

export const lineInputSchema = z.strictObject({
  id: uuidSchema,
  articleCode: masterIdSchema,
  quantity: quantitySchema,
  unit: unitSchema,
});
export type LineInput = z.infer<typeof lineInputSchema>;

/** What a user enters on an order. A transport has exactly one line. */
export const orderFieldsSchema = z.strictObject({
  locationId: masterIdSchema,
  destinationId: masterIdSchema.nullable(),
  foresterId: masterIdSchema.nullable(),
  lines: z.array(lineInputSchema).min(1).max(LIMITS.maxOrderLines).refine(hasUniqueIds, DUPLICATE_ID_MESSAGE),
  serviceDescription: createTextSchema(LIMITS.maxDescriptionLength),
  plannedStart: plainDateSchema.nullable(),
  plannedEnd: plainDateSchema.nullable(),
  eudrReference: referenceSchema.nullable(),
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;
export type OrderFieldName = keyof OrderFields;

const pilePositionShape = { number: referenceSchema, lat: latitudeSchema, lng: longitudeSchema };

export const pileInputSchema = lineInputSchema.extend(pilePositionShape);
export type PileInput = z.infer<typeof pileInputSchema>;

export const reportInputSchema = z.strictObject({
  lines: z
    .array(pileInputSchema)
    .min(1)
    .max(LIMITS.maxPilesPerReport)
    .refine(hasUniqueIds, DUPLICATE_ID_MESSAGE),
  completedOn: plainDateSchema,
  readyForPickup: z.boolean(),
  note: noteTextSchema,
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const externalPileSchema = z.strictObject(pilePositionShape);

/** Where a transport's timber comes from: a felling order here, or a pile named in a partner's file. */
export const transportSourceSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('order'), orderId: uuidSchema, pileId: uuidSchema.nullable() }),
  externalPileSchema.extend({ type: z.literal('externalPile') }),
]);
export type TransportSource = z.infer<typeof transportSourceSchema>;

export const transportTargetSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('exchange') }),
  z.strictObject({
    type: z.literal('haulier'),
    haulierId: masterIdSchema,
    fallbackToExchange: z.boolean(),
    /** Ignored without `fallbackToExchange`. */
    replyDeadline: instantSchema.nullable(),
  }),
]);
export type TransportTarget = z.infer<typeof transportTargetSchema>;

export const splitPartSchema = z.strictObject({
  /** The id of the child order. */
  id: uuidSchema,
  quantity: quantitySchema,
  /** From the device's pool. The first part keeps the parent's number if it has one. */
  deliveryNumber: referenceSchema.nullable(),
  /** Null keeps the parent's haulier, posting or draft status. */
  target: transportTargetSchema.nullable(),
});
export type SplitPart = z.infer<typeof splitPartSchema>;

export const splitPartsSchema = z
  .array(splitPartSchema)
  .min(LIMITS.minSplitParts)
  .max(LIMITS.maxSplitParts)
  .refine(hasUniqueIds, DUPLICATE_ID_MESSAGE);

export const MAX_EARLIER_MODULE_IDS = 50;

export const importReferenceSchema = z.strictObject({
  processId: referenceSchema,
  documentKey: uuidSchema,
  itemKey: uuidSchema,
  moduleId: referenceSchema,
  earlierModuleIds: z.array(referenceSchema).max(MAX_EARLIER_MODULE_IDS),
  isRevision: z.boolean(),
  isWithdrawn: z.literal(true).optional(),
  issuedAt: instantSchema.nullable(),
  placeKeys: z.array(uuidSchema).max(2),
  termChecksums: z.record(z.enum(IMPORTED_TERMS), z.hex().length(8)).optional(),
  senderName: createTextSchema(LIMITS.maxNameLength),
});

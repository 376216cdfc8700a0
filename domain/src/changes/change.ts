import { z } from 'zod';
import { LIMITS } from '../model/limits';
import { locationSchema } from '../model/master-data';
import {
  createTextSchema,
  emailSchema,
  instantSchema,
  languageSchema,
  latLngSchema,
  masterIdSchema,
  nameSchema,
  nonNegativeQuantitySchema,
  noteTextSchema,
  plainDateSchema,
  quantitySchema,
  referenceSchema,
  routePathSchema,
  unitSchema,
  uuidSchema,
} from '../model/primitives';
import { ORDER_TYPES } from '../model/status';
import {
  externalPileSchema,
  importReferenceSchema,
  orderFieldsSchema,
  reportInputSchema,
  splitPartsSchema,
  transportSourceSchema,
  transportTargetSchema,
} from './inputs';

type OrderChangeSchema<Kind extends string, Shape extends z.ZodRawShape> = z.ZodObject<
  { kind: z.ZodLiteral<Kind>; orderId: typeof uuidSchema } & Shape,
  z.core.$strict
>;

/** Schemas are strict, so a forged `orgId`, `userId` or `status` is refused rather than ignored. */
function defineOrderChange<Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
): OrderChangeSchema<Kind, Shape> {
  return z.strictObject({ kind: z.literal(kind), orderId: uuidSchema, ...shape }) as OrderChangeSchema<
    Kind,
    Shape
  >;
}

/** What any status update may put on the timeline. */
const eventShape = { note: noteTextSchema.optional(), position: latLngSchema.optional() };
const loadShape = {
  loadId: uuidSchema,
  quantity: quantitySchema,
  plate: createTextSchema(LIMITS.maxPlateLength).min(1),
  isLast: z.boolean(),
};

const orderChangeSchemas = [
  defineOrderChange('createOrder', {
    type: z.enum(ORDER_TYPES),
    fields: orderFieldsSchema,
    source: transportSourceSchema.optional(),
    deliveryNumber: referenceSchema.optional(),
    copiedFromId: uuidSchema.optional(),
    importReference: importReferenceSchema.optional(),
  }),
  defineOrderChange('amendOrder', {
    /** Only the changed fields, and in `baseFields` the values that the user saw. */
    fields: orderFieldsSchema.partial(),
    baseFields: orderFieldsSchema.partial(),
    /** The user saw a draft, so new terms are not meant for whoever has the order on the hub. */
    isDraftEdit: z.literal(true).optional(),
    importReference: importReferenceSchema.optional(),
    /** The pile as the revision named in `importReference` gives it. */
    externalPile: externalPileSchema.optional(),
    ...eventShape,
  }),
  defineOrderChange('sendFellingOrder', {}),
  defineOrderChange('scheduleWork', {
    plannedStart: plainDateSchema,
    plannedEnd: plainDateSchema,
    ...eventShape,
  }),
  defineOrderChange('dispatchTransport', {
    target: transportTargetSchema,
    /** Used only if the order has no number yet. */
    deliveryNumber: referenceSchema.optional(),
    ...eventShape,
  }),
  defineOrderChange('withdrawTransport', eventShape),
  defineOrderChange('acceptAssignment', eventShape),
  defineOrderChange('declineOrder', eventShape),
  defineOrderChange('cancelOrder', {
    /** The imported revision that withdraws the order. */
    importReference: importReferenceSchema.optional(),
    ...eventShape,
  }),
  defineOrderChange('closeOrder', eventShape),
  defineOrderChange('reviewLateWork', {
    /** `countLateRecords` as the user saw it. Late work that arrived since keeps the order flagged. */
    seenRecordCount: z.int32().min(0),
    ...eventShape,
  }),
  defineOrderChange('sendStatusUpdate', { ...eventShape, note: noteTextSchema.min(1) }),
  defineOrderChange('splitOrder', { parts: splitPartsSchema }),
  defineOrderChange('shareOrder', {
    addedOrgIds: z.array(masterIdSchema).max(LIMITS.maxSharedOrganisations),
    removedOrgIds: z.array(masterIdSchema).max(LIMITS.maxSharedOrganisations),
  }),
  defineOrderChange('addNote', { noteId: uuidSchema, text: noteTextSchema.min(1) }),
  defineOrderChange('addPhoto', {
    photoId: uuidSchema,
    takenAt: instantSchema,
    position: latLngSchema.optional(),
  }),
  defineOrderChange('saveFeedback', {
    feedbackId: uuidSchema,
    lineId: uuidSchema,
    /** As on the forester's device. */
    line: z.strictObject({ articleCode: masterIdSchema, unit: unitSchema }).optional(),
    date: plainDateSchema,
    quantityDone: nonNegativeQuantitySchema,
    hours: nonNegativeQuantitySchema.max(LIMITS.maxHoursPerDay),
    note: noteTextSchema,
  }),
  defineOrderChange('saveHarvestReport', {
    report: reportInputSchema,
    eudrReference: referenceSchema.nullable().optional(),
  }),
  defineOrderChange('importHarvestReport', {
    locationId: masterIdSchema,
    report: reportInputSchema,
    eudrReference: referenceSchema.nullable(),
    importReference: importReferenceSchema,
  }),
  defineOrderChange('releaseTimber', eventShape),
  defineOrderChange('writeOffPile', { pileId: uuidSchema, quantity: quantitySchema, ...eventShape }),
  defineOrderChange('recordLoad', {
    ...loadShape,
    unit: unitSchema,
    noteNumber: referenceSchema,
    /** As on the driver's device. They default to the order's on the hub. */
    locationId: masterIdSchema.optional(),
    articleCode: masterIdSchema.optional(),
    ...eventShape,
  }),
  defineOrderChange('correctLoad', loadShape),
  defineOrderChange('advanceLoad', {
    loadId: uuidSchema,
    loadStatus: z.enum(['inTransit', 'delivered']),
    /** As on the driver's device. It defaults to the order's on the hub. */
    destinationId: masterIdSchema.nullish(),
    ...eventShape,
  }),
  defineOrderChange('sendDocument', {
    transmissionId: uuidSchema,
    documentId: nameSchema,
    /** Null sends the newest revision, also one that the hub makes from changes queued before this one. */
    sequence: z.int32().min(1).nullable(),
    recipientName: nameSchema.nullable(),
    recipientEmail: emailSchema,
    language: languageSchema,
  }),
] as const;

const locationChangeSchemas = [
  z.strictObject({
    kind: z.literal('createLocation'),
    locationId: uuidSchema,
    fields: locationSchema
      .pick({ kind: true, name: true, lat: true, lng: true, forestDistrict: true, defaultForesterId: true })
      .strict(),
  }),
  z.strictObject({
    kind: z.literal('saveRoutes'),
    locationId: masterIdSchema,
    /** The order that entitles an outside forester or haulier to draw here. */
    viaOrderId: uuidSchema.optional(),
    /** An omitted path stays as it is, so two people can each draw one. */
    approachPath: routePathSchema.optional(),
    exitPath: routePathSchema.optional(),
  }),
] as const;

/** Every write that a device can queue. */
export const changeSchema = z.discriminatedUnion('kind', [...orderChangeSchemas, ...locationChangeSchemas]);

export type OrderChange = z.infer<(typeof orderChangeSchemas)[number]>;
export type LocationChange = z.infer<(typeof locationChangeSchemas)[number]>;
export type Change = OrderChange | LocationChange;
export type ChangeKind = Change['kind'];
export type ChangeOfKind<Kind extends ChangeKind> = Extract<Change, { kind: Kind }>;

export function isOrderChange(change: Change): change is OrderChange {
  return 'orderId' in change;
}

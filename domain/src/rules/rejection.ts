import type { z } from 'zod';

/** Why the rules refuse a change. The app translates the code; the text is for API clients and logs. */
const REJECTION_MESSAGES = {
  invalidInput: 'Input does not match the schema',
  orderNotFound: 'Order does not exist or is not visible to the user',
  idInUse: 'Id is already used by a different record',
  notPermitted: 'User has no role that permits this action on the order',
  invalidStatus: 'Action is not possible in the current order status',
  noteRequired: 'Action requires a note',
  fieldRequired: 'Field is required before the order can be sent',
  fieldLocked: 'Field cannot be changed in the current order status',
  fieldNotApplicable: 'Field does not apply to this order type',
  unknownLocation: 'Location is unknown, inactive or not available to the organisation',
  unknownArticle: 'Article is unknown or inactive',
  unknownForester: 'Forester is unknown, inactive or not available to the organisation',
  unknownHaulier: 'Haulier is unknown or inactive',
  unknownPartner: 'Organisation is not an active partner',
  unknownLine: 'Order has no line with this id',
  unknownPile: 'Harvest report has no pile with this id',
  unknownLoad: 'Order has no load with this id',
  unknownDocument: 'Order has no such document or revision',
  unitNotAllowed: 'Unit is not one of the allowed units of the article',
  fractionalPieces: 'A quantity in pcs must be an integer',
  endBeforeStart: 'plannedEnd must be on or after plannedStart',
  emptyFeedback: 'Feedback needs quantityDone, hours or a note',
  timberNotReleased: 'Harvest report has readyForPickup set to false',
  pileMismatch: 'Location, article and unit must equal those of the source pile',
  pileInUse: 'A pile with linked transports cannot be removed or change its article or unit',
  duplicatePile: 'Two piles have the same number and article',
  splitSumMismatch: 'Part quantities must add up to the order quantity within 0.01',
  splitMultipleLines: 'Only an order with one line can be split',
  deliveryNumberUnavailable: 'Delivery number is expired, used or not reserved by this device',
  tooManyPhotos: 'Order already holds the maximum number of photos',
  tooManyLoads: 'Order already holds the maximum number of loads',
  tooManyPartners: 'Order is already shared with the maximum number of organisations',
  tooManyTransmissions: 'Organisation has sent the maximum number of documents for this order',
  alreadyTaken: 'Already taken',
  blockedByEarlierItem: 'Not processed, because an earlier item of the same order was rejected',
  processingFailed: 'The hub could not store this item',
} as const;

export type RejectionCode = keyof typeof REJECTION_MESSAGES;
export const REJECTION_CODES = Object.keys(REJECTION_MESSAGES) as RejectionCode[];

export interface Rejection {
  code: RejectionCode;
  /** A dotted path such as `lines.0.unit`. */
  field: string | null;
  message: string;
}

export function createRejection(code: RejectionCode, field: string | null = null): Rejection {
  const message = REJECTION_MESSAGES[code];
  return { code, field, message: field ? `${field}: ${message}` : message };
}

const MAX_ISSUE_MESSAGE_LENGTH = 300;

/** Converts the first issue of a failed schema parse. */
export function createSchemaRejection(error: z.ZodError): Rejection {
  const [issue] = error.issues;
  const field = issue?.path.join('.') || null;
  // An issue can quote an unrecognised key, which may be long or unstorable.
  const message = (issue?.message ?? REJECTION_MESSAGES.invalidInput)
    .slice(0, MAX_ISSUE_MESSAGE_LENGTH)
    .replace(/[^ -~]/g, '?');
  return { code: 'invalidInput', field, message: field ? `${field}: ${message}` : message };
}

/** Thrown inside the rules, and turned into a `rejected` decision at their boundary. */
export class RejectionError extends Error {
  readonly rejection: Rejection;

  constructor(code: RejectionCode, field?: string) {
    const rejection = createRejection(code, field);
    super(rejection.message);
    this.rejection = rejection;
  }
}

/** Thrown inside the rules when the order changed after the version that the user acted on. */
export class ConflictError extends Error {
  constructor() {
    super('Order was changed after the base version of the change');
  }
}

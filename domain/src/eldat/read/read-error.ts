/** The app translates the code; the text is for the command line. */
const READ_ERROR_MESSAGES = {
  tooLarge: 'File is larger than the limit of 10 MB',
  empty: 'File is empty',
  xmlFormat: 'File is XML, as in the old ELDAT format. Expected ELDATsmart 1.0.2 or 1.0.3, which is JSON',
  csvFormat: 'File is CSV, as in the old ELDAT format. Expected ELDATsmart 1.0.2 or 1.0.3, which is JSON',
  wrongEncoding: 'File is not encoded as UTF-8',
  brokenJson: 'File is broken JSON, perhaps cut off',
  notEldat: 'File is not an ELDATsmart document',
  invoice: 'File is an invoice (clearing), not a harvest report, freight order or delivery note',
  measurementProtocol:
    'File is a measurement protocol (measurement_journal), not a harvest report, freight order or delivery note',
  severalMessages: 'File holds more than one message',
  invalidField: 'File has a missing or invalid field',
  unknownCoordinateSystem: 'Unknown coordinate system',
  implausiblePosition: 'Position does not fit its coordinate system',
  unsupportedUnit: 'Unsupported unit',
  noPiles: 'File lists no pile',
  deliveryNote: 'File is a delivery note, which yields no order',
  tooManyPiles: 'File has more than 200 piles in one lot, or yields more than 200 orders',
  unusableQuantity: 'Quantity must be above 0 and at most 100000, and whole for pieces',
} as const;

export type EldatReadErrorCode = keyof typeof READ_ERROR_MESSAGES;

export class EldatReadError extends Error {
  readonly code: EldatReadErrorCode;
  /** The value or field path at fault. Empty if the code says it all. */
  readonly subject: string;

  constructor(code: EldatReadErrorCode, subject = '') {
    super(subject ? `${READ_ERROR_MESSAGES[code]}: ${subject}` : READ_ERROR_MESSAGES[code]);
    this.code = code;
    this.subject = subject;
  }
}

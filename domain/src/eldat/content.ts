import type { Amount } from '../lib/quantity';
import type { DocumentKind } from '../model/document';
import type { Article } from '../model/master-data';
import type { LatLng } from '../model/primitives';
import type { WoodCodes } from './code-lists/wood-codes';

export interface DocumentContact {
  name: string;
  phone: string;
}

export interface DocumentParty {
  name: string;
  street: string;
  postcode: string;
  city: string;
  country: string;
  contactSurname: string;
  contactPhone: string;
  contactEmail: string;
}

export interface DocumentPlace {
  name: string;
  district: string;
  position: LatLng | null;
}

export interface DocumentRoute {
  lengthMeters: number;
  path: LatLng[];
}

export interface DocumentAmount extends Amount {
  /** Null unless `unit` is `t`. */
  tonneBasis: Article['tonneBasis'] | null;
}

/** One article on one pile. */
export interface DocumentItem extends WoodCodes, DocumentAmount {
  lotNumber: string | null;
  pileNumber: string | null;
  /** The sender's code and name for the article. */
  articleCode: string | null;
  articleName: string | null;
  position: LatLng | null;
  remark: string;
}

interface DocumentVehicle extends DocumentAmount {
  plate: string;
}

export interface DocumentCertificate {
  type: 'pefc' | 'fsc';
  number: string;
}

/** A document in our own terms: what is written to ELDAT, read from it, and shown to people. */
export interface DocumentContent {
  kind: DocumentKind;
  orderNumber: string | null;
  /** The number of the felling order that a transport hauls from. */
  sourceNumber: string | null;
  deliveryNumber: string | null;
  eudrReference: string | null;
  certificate: DocumentCertificate | null;
  /** The supplier of a harvest report, or whoever orders a transport. */
  client: DocumentParty;
  haulier: DocumentParty | null;
  contact: DocumentContact | null;
  site: DocumentPlace | null;
  destination: DocumentPlace | null;
  approachRoute: DocumentRoute | null;
  exitRoute: DocumentRoute | null;
  items: DocumentItem[];
  /** Plain dates. */
  completedOn: string | null;
  windowStart: string | null;
  windowEnd: string | null;
  readyForPickup: boolean;
  vehicles: DocumentVehicle[];
  driverName: string | null;
  loadedAt: string | null;
  remark: string;
}

export const EMPTY_CONTENT: Omit<DocumentContent, 'kind' | 'client'> = {
  orderNumber: null,
  sourceNumber: null,
  deliveryNumber: null,
  eudrReference: null,
  certificate: null,
  haulier: null,
  contact: null,
  site: null,
  destination: null,
  approachRoute: null,
  exitRoute: null,
  items: [],
  completedOn: null,
  windowStart: null,
  windowEnd: null,
  readyForPickup: true,
  vehicles: [],
  driverName: null,
  loadedAt: null,
  remark: '',
};

/** ELDAT's codes for "not specified". */
export const UNSPECIFIED_WOOD_CODES: WoodCodes = { species: 'xy', grade: 'xy', use: 'xy', quality: 'o' };

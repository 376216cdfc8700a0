import { getPathLength } from 'geolib';
import type { DocumentFacts, DocumentLine } from '../model/document';
import type { Organisation } from '../model/master-data';
import type { Order } from '../model/order';
import type { LatLng } from '../model/primitives';
import {
  UNSPECIFIED_WOOD_CODES,
  type DocumentCertificate,
  type DocumentContent,
  type DocumentItem,
  type DocumentParty,
  type DocumentPlace,
  type DocumentRoute,
} from './content';
import type { DocumentState } from './facts';
import type { DocumentMasterLookup } from './master-lookup';

export type DocumentOwner = Pick<Order, 'orgId' | 'number'>;

export function measureRoute(path: readonly LatLng[]): number | null {
  return path.length < 2 ? null : getPathLength([...path]);
}

/** A harvest report has room for one route only. */
export function measureSiteRoutes(
  { kind, facts }: DocumentState,
  master: DocumentMasterLookup,
): Pick<DocumentFacts, 'approachMeters' | 'exitMeters'> {
  const site = findRecord(facts.locationId, master.getLocation);
  return {
    approachMeters: measureRoute(site?.approachPath ?? []),
    exitMeters: kind === 'harvestReport' ? null : measureRoute(site?.exitPath ?? []),
  };
}

function findRecord<Result>(id: string | null, getRecord: (id: string) => Result): Result | undefined {
  return id === null ? undefined : getRecord(id);
}

function toParty(organisation: Organisation | undefined): DocumentParty {
  return {
    name: organisation?.name ?? '',
    street: organisation?.street ?? '',
    postcode: organisation?.postcode ?? '',
    city: organisation?.city ?? '',
    country: organisation?.country ?? '',
    contactSurname: organisation?.contactSurname ?? '',
    contactPhone: organisation?.contactPhone ?? '',
    contactEmail: organisation?.contactEmail ?? '',
  };
}

function toCertificate(organisation: Organisation | undefined): DocumentCertificate | null {
  if (!organisation?.certificateType || !organisation.certificateNumber) return null;
  return { type: organisation.certificateType, number: organisation.certificateNumber };
}

/** A device may lack a location that only an old revision names. Such a place has no name. */
function resolvePlace(locationId: string | null, master: DocumentMasterLookup): DocumentPlace | null {
  if (locationId === null) return null;
  const location = master.getLocation(locationId);
  if (!location) return { name: '', district: '', position: null };
  const { name, forestDistrict, lat, lng } = location;
  return { name, district: forestDistrict, position: { lat, lng } };
}

function toRoute(lengthMeters: number | null, path: LatLng[] = []): DocumentRoute | null {
  return lengthMeters === null ? null : { lengthMeters, path };
}

function resolveItem(
  line: DocumentLine,
  defaults: Pick<DocumentItem, 'lotNumber' | 'position'>,
  master: DocumentMasterLookup,
): DocumentItem {
  const { number, articleCode, quantity, unit, lat, lng } = line;
  const article = master.getArticle(articleCode);
  const { species, grade, use, quality } = article ?? UNSPECIFIED_WOOD_CODES;
  return {
    lotNumber: defaults.lotNumber,
    pileNumber: number,
    articleCode: article?.code ?? null,
    articleName: article?.name ?? null,
    species,
    grade,
    use,
    quality,
    quantity,
    unit,
    tonneBasis: unit === 't' ? (article?.tonneBasis ?? 'lut') : null,
    position: lat === null || lng === null ? defaults.position : { lat, lng },
    remark: '',
  };
}

/** Joins a document's facts with master data. Missing records leave gaps that `listDocumentProblems` names. */
export function resolveDocumentContent(
  { kind, haulierId, facts }: DocumentState,
  order: DocumentOwner,
  master: DocumentMasterLookup,
): DocumentContent {
  const owner = master.getOrganisation(order.orgId);
  const haulier = findRecord(haulierId, master.getHaulier);
  const contact = findRecord(facts.contactId, master.getPerson);
  const siteLocation = findRecord(facts.locationId, master.getLocation);
  const site = resolvePlace(facts.locationId, master);
  const itemDefaults =
    kind === 'harvestReport'
      ? { lotNumber: order.number, position: null }
      : { lotNumber: facts.sourceNumber, position: site?.position ?? null };
  const items = facts.lines.map((line) => resolveItem(line, itemDefaults, master));
  const { plate } = facts;

  return {
    kind,
    orderNumber: order.number,
    sourceNumber: facts.sourceNumber,
    deliveryNumber: facts.deliveryNumber,
    eudrReference: facts.eudrReference,
    certificate: facts.isImported ? null : toCertificate(owner),
    client: toParty(owner),
    haulier: haulier ? toParty(master.getOrganisation(haulier.orgId)) : null,
    contact: contact ? { name: contact.name, phone: contact.phone } : null,
    site,
    destination: resolvePlace(facts.destinationId, master),
    approachRoute: toRoute(facts.approachMeters, siteLocation?.approachPath),
    exitRoute: toRoute(facts.exitMeters, siteLocation?.exitPath),
    items,
    completedOn: facts.completedOn,
    windowStart: facts.plannedStart,
    windowEnd: facts.plannedEnd,
    readyForPickup: facts.readyForPickup,
    vehicles:
      plate === null
        ? []
        : items.map(({ quantity, unit, tonneBasis }) => ({ plate, quantity, unit, tonneBasis })),
    driverName: facts.driverName,
    loadedAt: facts.loadedAt,
    remark: facts.remark,
  };
}

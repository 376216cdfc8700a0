import { LIMITS } from '../../model/limits';
import {
  EMPTY_CONTENT,
  type DocumentCertificate,
  type DocumentContact,
  type DocumentContent,
  type DocumentParty,
  type DocumentPlace,
  type DocumentRoute,
} from '../content';
import { ELDAT_STATUS_IDS } from '../envelope';
import { composeRemark, NOT_READY_TAG_VALUE, parseRemark, type RemarkTags } from '../remarks';
import { selectAmount } from './amounts';
import { readPosition, readRoute } from './coordinates';
import { readDay, readInstant } from './dates';
import type {
  RawDeliveryNote,
  RawOtherContacts,
  RawParty,
  RawTransferAddress,
  RawTransferLocation,
  RawTransferOrder,
  RawWoodAllocation,
} from './file-schema';
import { readPiles, type ReadNotice } from './piles';

/** The codes of a business's certificates and of certified wood. Controlled sources are not certified. */
const CERTIFICATE_TYPES = new Map<string, DocumentCertificate['type']>([
  ['pefc', 'pefc'],
  ['peco', 'pefc'],
  ['fsc', 'fsc'],
  ['fsc1', 'fsc'],
  ['fscf', 'fsc'],
  ['fscm', 'fsc'],
  ['fscc', 'fsc'],
]);

function joinName(givenName: string, surname: string): string {
  return `${givenName} ${surname}`.trim();
}

function readParty({ business, contact: [contact] }: RawParty): DocumentParty {
  const { name, street, postcode, city, state } = business.business_data;
  return {
    name,
    street,
    postcode,
    city,
    country: state,
    contactSurname: contact?.contact_surname ?? '',
    contactPhone: contact?.contact_telephone[0] ?? '',
    contactEmail: contact?.contact_email ?? '',
  };
}

function findReference(party: RawParty, type: string): string | null {
  return party.business.business_data.process.find(({ ref_type }) => ref_type === type)?.ref_no || null;
}

function findCertificate(
  entries: readonly { cert_type: string; cert_no: string }[],
): DocumentCertificate | null {
  const certificates = entries.flatMap(({ cert_type, cert_no: number }) => {
    const type = CERTIFICATE_TYPES.get(cert_type);
    return type ? { type, number } : [];
  });
  return certificates[0] ?? null;
}

function findContact(contacts: RawOtherContacts): DocumentContact | null {
  const contact = contacts.find(({ other_contact_surname }) => other_contact_surname);
  if (!contact) return null;
  const name = joinName(contact.other_contact_name, contact.other_contact_surname);
  return { name, phone: contact.other_contact_telephone[0] ?? '' };
}

/** A partner's line that starts like our EUDR line but is too long for a reference stays part of the remark. */
function readRemarkFields(parsedRemark: {
  tags: RemarkTags;
  text: string;
}): Pick<DocumentContent, 'eudrReference' | 'remark'> {
  const eudrReference = parsedRemark.tags.eudrReference || null;
  if (eudrReference === null || eudrReference.length <= LIMITS.maxReferenceLength) {
    return { eudrReference, remark: parsedRemark.text };
  }
  return { eudrReference: null, remark: composeRemark({ eudrReference }, parsedRemark.text) };
}

export function readWoodAllocation(message: RawWoodAllocation, notices: Set<ReadNotice>): DocumentContent {
  const { supplier, other_address } = message.address;
  const lots = message.wood_data;
  if (message.doc_type === 'ang') notices.add('offer');
  const itemsByLot = lots.map((lot) =>
    readPiles([...lot.allocated_pile, ...lot.allocated_wood], notices, lot),
  );
  const parsedRemark = parseRemark(message.delivery_inf?.del_inf_text ?? '', [
    'readyForPickup',
    'eudrReference',
    'siteName',
  ]);
  const siteName = parsedRemark.tags.siteName ?? '';
  const district = supplier.business.business_data.forestry?.district_name ?? '';
  const woodCertificates = lots
    .flatMap((lot) => lot.wood_certification?.wood_certificat ?? [])
    .map((entry) => ({ cert_type: entry.wood_certificat_type, cert_no: entry.wood_certificat_id }));
  const pileCrs = lots[0]?.allocated_pile[0]?.product_data[0]?.coordinate?.crs;

  return {
    ...EMPTY_CONTENT,
    ...readRemarkFields(parsedRemark),
    kind: 'harvestReport',
    orderNumber: findReference(supplier, 'hin'),
    certificate: findCertificate([...woodCertificates, ...supplier.business.business_data.certification]),
    client: readParty(supplier),
    contact: findContact(other_address.flatMap((address) => address.other_contact)),
    site: siteName || district ? { name: siteName, district, position: null } : null,
    approachRoute: readRoute(message.delivery_inf?.route_definition, pileCrs),
    items: itemsByLot.flat(),
    completedOn:
      lots
        .flatMap((lot) => readDay(lot.felling_date) ?? [])
        .sort()
        .at(-1) ?? null,
    readyForPickup: parsedRemark.tags.readyForPickup !== NOT_READY_TAG_VALUE,
  };
}

function readPlace({ location }: RawTransferLocation): DocumentPlace | null {
  const data = location?.location_data;
  const name = data?.location_name || data?.location_city || '';
  const position = readPosition(data?.coordinate);
  return name || position ? { name, district: data?.forestry?.district_name ?? '', position } : null;
}

function readPlaceRoute({ location, route_definition }: RawTransferLocation): DocumentRoute | null {
  const data = location?.location_data;
  return readRoute(route_definition ?? data?.route_definition, data?.coordinate?.crs);
}

function readTransferAddress(address: RawTransferAddress): Omit<DocumentContent, 'kind'> {
  const { transfer_employer: employer, loading_location, unloading_location } = address;
  return {
    ...EMPTY_CONTENT,
    orderNumber: findReference(employer, 'rta'),
    sourceNumber: findReference(employer, 'hin'),
    certificate: findCertificate(employer.business.business_data.certification),
    client: readParty(employer),
    haulier: readParty(address.shipper),
    contact: findContact(loading_location.other_contact),
    site: readPlace(loading_location),
    destination: readPlace(unloading_location),
    approachRoute: readPlaceRoute(loading_location),
    exitRoute: readPlaceRoute(unloading_location),
  };
}

export function readTransferOrder(message: RawTransferOrder, notices: Set<ReadNotice>): DocumentContent {
  const { validity_period, trans_period_date, delivery_no_range, trans_text } = message.transfer_inf;
  const content = readTransferAddress(message.transfer_address);
  const isOwnShipper = content.haulier?.name === content.client.name;
  const parsedRemark = parseRemark(
    trans_text,
    isOwnShipper ? ['request', 'eudrReference'] : ['eudrReference'],
  );
  const isRequest = Boolean(parsedRemark.tags.request);
  return {
    ...content,
    ...readRemarkFields(parsedRemark),
    kind: isRequest ? 'transportRequest' : 'freightOrder',
    haulier: isRequest ? null : content.haulier,
    deliveryNumber: delivery_no_range.map(({ delivery_no }) => delivery_no).join(', ') || null,
    items: readPiles(message.pile_data, notices),
    windowStart: readDay(validity_period?.from),
    // The haulage deadline is given only where it differs from the end of the order's validity.
    windowEnd: readDay(trans_period_date ?? validity_period?.until),
  };
}

export function readDeliveryNote(message: RawDeliveryNote, notices: Set<ReadNotice>): DocumentContent {
  const { delivery, haulier, haul_means } = message.transfer;
  const statuses = [...message.status, ...message.status_arr];
  return {
    ...readTransferAddress(message.transfer_address),
    ...readRemarkFields(parseRemark(haul_means[0]?.haul_text ?? '', ['eudrReference'])),
    kind: 'deliveryNote',
    deliveryNumber: delivery.delivery_no || null,
    items: readPiles(
      message.origin.flatMap((origin) => origin.pile_data),
      notices,
    ),
    vehicles: haul_means.map(({ haul_means_no: plate, amount }) => {
      const { quantity, unit, tonneBasis } = selectAmount(amount);
      return { plate, quantity, unit, tonneBasis };
    }),
    driverName: joinName(haulier.haulier_name, haulier.haulier_surname) || null,
    loadedAt: readInstant(
      statuses.find(({ statusid }) => statusid === ELDAT_STATUS_IDS.loaded)?.creation_datetime,
    ),
  };
}

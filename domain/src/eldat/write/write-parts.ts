import { LIMITS } from '../../model/limits';
import type { LatLng, Unit } from '../../model/primitives';
import type {
  DocumentAmount,
  DocumentContact,
  DocumentContent,
  DocumentItem,
  DocumentParty,
  DocumentRoute,
} from '../content';
import { toEldatPhone } from '../master-data-checks';
import { composeShortRemark, NOT_READY_TAG_VALUE, REQUEST_TAG_VALUE, type RemarkTags } from '../remarks';

// A value of undefined leaves an optional field out of the JSON.

const ELDAT_UNITS: Record<Unit, string> = { fm: 'fmo', rm: 'rmm', srm: 'srm', t: 'lut', pcs: 'stk' };

export function writeAmount({ quantity, unit, tonneBasis }: DocumentAmount): object {
  return { amount_value: quantity, amount_unit: tonneBasis ?? ELDAT_UNITS[unit] };
}

export function writeCoordinate(position: LatLng | null): object | undefined {
  return position ? { longitude: position.lng, latitude: position.lat, crs: '4326' } : undefined;
}

export function writeRoute(route: DocumentRoute | null): object | undefined {
  if (!route || route.path.length < 2) return undefined;
  return { crs: '4326', route: route.path.map(({ lat, lng }) => ({ longitude: lng, latitude: lat })) };
}

/** Leaves out a number that is too long, because a number is never cut. */
export function writeWoodIds(numbersByType: Record<string, string | null>): object[] {
  return Object.entries(numbersByType)
    .filter(([, number]) => number !== null && number.length <= LIMITS.maxReferenceLength)
    .map(([type, number]) => ({ wood_id_type: type, wood_id_no: number }));
}

export function writeReferences(numbersByType: Record<string, string | null>): object[] {
  return Object.entries(numbersByType)
    .filter(([, number]) => number !== null)
    .map(([type, number]) => ({ ref_type: type, ref_no: number }));
}

/** 1.0.3 requires `species` and `quality` without defining them, so they have the form of 1.0.2. */
export function writeWoodDefinition(item: DocumentItem): object {
  const { species, quality, grade, use } = item;
  return { species, quality: [{ qual_type: quality, qual_rat: 100 }], grade, use, amount: writeAmount(item) };
}

export function splitPersonName(name: string): { givenName: string | undefined; surname: string } {
  const separatorIndex = name.lastIndexOf(' ');
  const givenName = separatorIndex === -1 ? undefined : name.slice(0, separatorIndex);
  return { givenName, surname: name.slice(separatorIndex + 1) };
}

export function writeOtherContact(role: string, contact: DocumentContact | null): object[] {
  if (!contact) return [{ other_contact_role: role }];
  const { givenName, surname } = splitPersonName(contact.name);
  const phone = toEldatPhone(contact.phone);
  return [
    {
      other_contact_role: role,
      other_contact_name: givenName,
      other_contact_surname: surname,
      other_contact_telephone: phone ? [phone] : undefined,
    },
  ];
}

export function writeBusinessData({ name, street, postcode, city, country }: DocumentParty): object {
  return { name, street, postcode, city, state: country };
}

export function writeParty(party: DocumentParty, furtherBusinessData: object = {}): object {
  return {
    business: { business_data: { ...writeBusinessData(party), ...furtherBusinessData } },
    contact: [
      {
        role_contact: 'Ansprechpartner',
        contact_surname: party.contactSurname,
        contact_telephone: [toEldatPhone(party.contactPhone) ?? party.contactPhone],
        contact_email: party.contactEmail,
      },
    ],
  };
}

export function writeItemRemark({ articleName, remark }: DocumentItem): string | undefined {
  return composeShortRemark({ articleName }, remark) || undefined;
}

export function listDocumentTags(content: DocumentContent): RemarkTags {
  const { kind, readyForPickup, eudrReference, site, items } = content;
  // A delivery note has no field for its goods.
  const goods = kind === 'deliveryNote' ? items[0] : undefined;
  return {
    request: kind === 'transportRequest' ? REQUEST_TAG_VALUE : null,
    readyForPickup: readyForPickup ? null : NOT_READY_TAG_VALUE,
    eudrReference,
    siteName: kind === 'harvestReport' ? site?.name : null,
    pileNumber: goods?.pileNumber,
    articleName: goods?.articleName,
  };
}

export function writeDocumentRemark(content: DocumentContent): string | undefined {
  return composeShortRemark(listDocumentTags(content), content.remark) || undefined;
}

import { tzOffset } from '@date-fns/tz';
import type { DocumentContent, DocumentPlace } from '../content';
import { deriveUuid } from '../derived-id';
import { ELDAT_MESSAGE_BY_KIND, ELDAT_STATUS_IDS, ELDAT_TIME_ZONE, type DocumentEnvelope } from '../envelope';
import {
  splitPersonName,
  writeAmount,
  writeBusinessData,
  writeCoordinate,
  writeDocumentRemark,
  writeItemRemark,
  writeOtherContact,
  writeParty,
  writeReferences,
  writeRoute,
  writeWoodDefinition,
  writeWoodIds,
} from './write-parts';

const BUSINESS_CERTIFICATE_TYPES = { pefc: 'pefc', fsc: 'fscf' } as const;

function writeDay(plainDate: string | null, localTime: string): string | undefined {
  if (plainDate === null) return undefined;
  const localDateTime = `${plainDate}T${localTime}`;
  // Standard time is close enough to find the offset, because no time that we write is near a clock change.
  const offsetHours = tzOffset(ELDAT_TIME_ZONE, new Date(`${localDateTime}+01:00`)) / 60;
  return `${localDateTime}+0${offsetHours}:00`;
}

function writeForestry(place: DocumentPlace | null): object | undefined {
  return place?.district ? { district_name: place.district } : undefined;
}

function writeReportAddress({ client, contact, site, orderNumber }: DocumentContent): object {
  const owner = { role_business: 'hol', business_data: writeBusinessData(client) };
  return {
    supplier: writeParty(client, {
      forestry: writeForestry(site),
      process: writeReferences({ hin: orderNumber }),
    }),
    other_address: contact
      ? [{ other_business: owner, other_contact: writeOtherContact('Förster', contact) }]
      : undefined,
  };
}

function writeWoodCertification({ client, certificate }: DocumentContent): object | undefined {
  if (!certificate) return undefined;
  return {
    wood_origin: { state: client.country },
    wood_certificat: [
      {
        wood_certificat_type: certificate.type,
        wood_certificat_ratio: 100,
        wood_certificat_id: certificate.number,
      },
    ],
  };
}

function writeWoodAllocation(content: DocumentContent, { statuses }: DocumentEnvelope): object {
  const release = content.readyForPickup
    ? statuses.findLast(({ status }) => status === 'released')
    : undefined;
  return {
    doc_type: release ? 'abf' : 'hba',
    address: writeReportAddress(content),
    delivery_inf: {
      trans_clearance_date: content.readyForPickup ? (release ?? statuses[0])?.at : undefined,
      route_definition: writeRoute(content.approachRoute),
      del_inf_text: writeDocumentRemark(content),
    },
    wood_data: {
      wood_id: writeWoodIds({ los: content.orderNumber }),
      felling_date: writeDay(content.completedOn, '12:00:00'),
      wood_certification: writeWoodCertification(content),
      allocated_pile: content.items.map((item) => ({
        wood_id: writeWoodIds({ pol: item.pileNumber }),
        product_data: [
          {
            wood_id: writeWoodIds({ art: item.articleCode }),
            ...writeWoodDefinition(item),
            all_wood_text: writeItemRemark(item),
            coordinate: writeCoordinate(item.position),
          },
        ],
      })),
    },
  };
}

function writeLocation(place: DocumentPlace | null): object | undefined {
  if (!place) return undefined;
  const coordinate = writeCoordinate(place.position);
  return { location_data: { location_name: place.name, forestry: writeForestry(place), coordinate } };
}

function writeTransferAddress(content: DocumentContent): object {
  const { certificate } = content;
  return {
    transfer_employer: writeParty(content.client, {
      certification: certificate
        ? [{ cert_type: BUSINESS_CERTIFICATE_TYPES[certificate.type], cert_no: certificate.number }]
        : undefined,
      process: writeReferences({ rta: content.orderNumber, hin: content.sourceNumber }),
    }),
    // The standard requires a shipper, so the client stands there until a haulier has the order.
    shipper: writeParty(content.haulier ?? content.client),
    loading_location: {
      location_type: 'pol',
      location: writeLocation(content.site),
      route_definition: writeRoute(content.approachRoute),
      other_contact: writeOtherContact('Disposition', content.contact),
    },
    unloading_location: {
      location_type: 'wer',
      location: writeLocation(content.destination),
      route_definition: writeRoute(content.exitRoute),
      other_contact: writeOtherContact('Holzannahme', null),
    },
  };
}

function writeTransferOrder(content: DocumentContent): object {
  return {
    transfer_address: writeTransferAddress(content),
    transfer_inf: {
      validity_period: {
        from: writeDay(content.windowStart, '00:00:00'),
        until: writeDay(content.windowEnd, '23:59:59'),
      },
      delivery_no_range: content.deliveryNumber ? [{ delivery_no: content.deliveryNumber }] : undefined,
      trans_text: writeDocumentRemark(content),
    },
    pile_data: content.items.map((item) => ({
      wood_id: writeWoodIds({ pol: item.pileNumber, los: item.lotNumber, arb: content.orderNumber }),
      product_data: [
        { wood_id: writeWoodIds({ art: item.articleCode }), wood_definition: writeWoodDefinition(item) },
      ],
      pile_text: writeItemRemark(item),
      coordinate: writeCoordinate(item.position),
    })),
  };
}

function writeDeliveryNote(content: DocumentContent): object {
  const { givenName, surname } = splitPersonName(content.driverName ?? '');
  return {
    transfer_address: writeTransferAddress(content),
    transfer: {
      delivery: { delivery_no: content.deliveryNumber },
      haulier: { haulier_name: givenName, haulier_surname: surname },
      haul_means: content.vehicles.map((vehicle) => ({
        haul_means_no: vehicle.plate,
        amount: [writeAmount(vehicle)],
        haul_text: writeDocumentRemark(content),
      })),
    },
  };
}

const MESSAGE_WRITERS = {
  harvestReport: writeWoodAllocation,
  transportRequest: writeTransferOrder,
  freightOrder: writeTransferOrder,
  deliveryNote: writeDeliveryNote,
};

/** Returns the text of an ELDATsmart 1.0.3 file. It is valid if `content` has no blocking problem. */
export function writeEldatFile(content: DocumentContent, envelope: DocumentEnvelope): string {
  const { processId, moduleId, previousModuleId, statuses } = envelope;
  const meta = {
    version: { code: '1.0.3' },
    transaction_id: deriveUuid('transaction', moduleId),
    process_id: processId,
    module_id: moduleId,
    status_tech: previousModuleId ? { code: 200, reference_module_id: previousModuleId } : { code: 100 },
    created_by: { application: 'Stammweg' },
  };
  const message = {
    ...MESSAGE_WRITERS[content.kind](content, envelope),
    status_arr: statuses.map(({ status, at }) => ({
      statusid: ELDAT_STATUS_IDS[status],
      creation_datetime: at,
    })),
  };
  return JSON.stringify({ document: { meta, eldat: { [ELDAT_MESSAGE_BY_KIND[content.kind]]: message } } });
}

/** Returns a file of `writeEldatFile` with another `transaction_id`, which ELDAT wants new for each transmission. */
export function replaceTransactionId(fileText: string, transactionId: string): string {
  const { document } = JSON.parse(fileText) as { document: { meta: object } };
  return JSON.stringify({
    document: { ...document, meta: { ...document.meta, transaction_id: transactionId } },
  });
}

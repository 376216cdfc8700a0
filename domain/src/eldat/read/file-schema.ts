import { z } from 'zod';
import { removeUnstorableCharacters } from '../../model/primitives';

// One schema for the layouts of 1.0.2 and 1.0.3, because a file's version label cannot be trusted.
// It requires only what the import cannot do without.

/** Well above every length in the standard, so that a sender's overlong remark does not block a file. */
const MAX_TEXT_LENGTH = 10_000;

const requiredText = z
  .union([z.string().max(MAX_TEXT_LENGTH), z.number()])
  .transform((value) => removeUnstorableCharacters(String(value)).normalize('NFC').trim());
const text = requiredText.nullish().transform((value) => value ?? '');
const code = text.transform((value) => value.toLowerCase());
/** Also takes a space in place of the T, and an offset without a colon, as schema validators do. */
const dateTime = z
  .string()
  .toUpperCase()
  .transform((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]))
  .refine((value) => value >= '1971' && value < '2199')
  .nullish();

/**
 * Accepts a list, a single entry or nothing, because the versions differ in which fields are lists.
 * Unlike `z.array`, it stops at the first invalid entry, so a large broken file is refused quickly.
 */
function createListSchema<Entry extends z.ZodType>(entrySchema: Entry): z.ZodType<z.output<Entry>[]> {
  return z
    .unknown()
    .optional()
    .transform((value, context) => {
      const entries: z.output<Entry>[] = [];
      for (const entry of [value ?? []].flat()) {
        const result = entrySchema.safeParse(entry);
        if (!result.success) {
          const entryPath = Array.isArray(value) ? [entries.length] : [];
          context.addIssue({ code: 'custom', path: [...entryPath, ...(result.error.issues[0]?.path ?? [])] });
          break;
        }
        entries.push(result.data);
      }
      return entries;
    });
}

const point = z.object({ longitude: z.number(), latitude: z.number() });
const coordinate = point.extend({ crs: text });
const route = z.object({ crs: text, route: createListSchema(point) });
const amount = z.object({ amount_value: z.number().min(0), amount_unit: code });
const woodIds = createListSchema(z.object({ wood_id_type: code, wood_id_no: text }));
const quality = z.union([
  z.object({ qual_type: code, qual_rat: z.number().nullish() }),
  z.string().toLowerCase(),
]);
const forestry = z.object({ district_name: text }).nullish();
const references = createListSchema(z.object({ ref_type: code, ref_no: text }));

const woodDefinition = z.object({
  species: code,
  quality: createListSchema(quality),
  grade: code,
  use: code,
  amount: createListSchema(amount),
});

const product = woodDefinition.extend({
  wood_definition: woodDefinition.nullish(),
  wood_id: woodIds,
  aggregation_type: code,
  mean_length: z.number().nullish(),
  all_wood_text: text,
  coordinate: coordinate.nullish(),
});

const measuredWood = z.object({
  species: code,
  species_quality: z.number().nullish(),
  weighed_sample: z.number().nullish(),
  quality_definition: z.object({ qual_type: code }).nullish(),
});

/** `sample` lists weighed wood in a crane measurement, and plain lengths in the others. */
const measurement = z.object({
  estimate: createListSchema(measuredWood),
  log: createListSchema(measuredWood),
  sample: createListSchema(measuredWood.nullable().catch(null)),
});

const pile = z.object({
  wood_id: woodIds,
  species: code,
  forest_measured: z.record(z.string(), measurement.nullable().catch(null)).nullish(),
  product_data: createListSchema(product).refine((products) => products.length > 0),
  all_wood_text: text,
  pile_text: text,
  coordinate: coordinate.nullish(),
});

const lot = z.object({
  wood_id: woodIds,
  felling_date: dateTime,
  wood_certification: z
    .object({
      wood_certificat: createListSchema(z.object({ wood_certificat_type: code, wood_certificat_id: text })),
    })
    .nullish(),
  product_data: createListSchema(product),
  allocated_pile: createListSchema(pile),
  allocated_wood: createListSchema(pile),
});

const otherContacts = createListSchema(
  z.object({
    other_contact_name: text,
    other_contact_surname: text,
    other_contact_telephone: createListSchema(text),
  }),
);

const businessData = z.object({
  name: requiredText,
  street: text,
  postcode: text,
  city: text,
  state: text,
  certification: createListSchema(z.object({ cert_type: code, cert_no: text })),
  forestry,
  process: references,
});

const party = z.object({
  business: z.object({ business_data: businessData }),
  contact: createListSchema(
    z.object({ contact_surname: text, contact_telephone: createListSchema(text), contact_email: text }),
  ),
});

const locationData = z.object({
  location_name: text,
  location_city: text,
  forestry,
  coordinate: coordinate.nullish(),
  route_definition: route.nullish(),
});

const transferLocation = z.object({
  location: z.object({ location_data: locationData.nullish() }).nullish(),
  route_definition: route.nullish(),
  other_contact: otherContacts,
});

const transferAddress = z.object({
  transfer_employer: party,
  shipper: party,
  loading_location: transferLocation,
  unloading_location: transferLocation,
});

const statuses = createListSchema(z.object({ statusid: text, creation_datetime: dateTime }));
const message = z.object({ status: statuses, status_arr: statuses });

const woodAllocation = message.extend({
  doc_type: code,
  address: z.object({
    supplier: party,
    other_address: createListSchema(z.object({ other_contact: otherContacts })),
  }),
  delivery_inf: z
    .object({ trans_clearance_date: dateTime, route_definition: route.nullish(), del_inf_text: text })
    .nullish(),
  wood_data: createListSchema(lot),
});

const transferOrder = message.extend({
  transfer_address: transferAddress,
  transfer_inf: z.object({
    validity_period: z.object({ from: dateTime, until: dateTime }).nullish(),
    trans_period_date: dateTime,
    delivery_no_range: createListSchema(z.object({ delivery_no: text })),
    trans_text: text,
  }),
  pile_data: createListSchema(pile),
});

const deliveryNote = message.extend({
  transfer_address: transferAddress,
  transfer: z.object({
    delivery: z.object({ delivery_no: text }),
    haulier: z.object({ haulier_name: text, haulier_surname: text }),
    haul_means: createListSchema(
      z.object({ haul_means_no: text, amount: createListSchema(amount), haul_text: text }),
    ),
  }),
  origin: createListSchema(z.object({ pile_data: createListSchema(pile) })),
});

export const eldatDocumentSchema = z.object({
  meta: z.object({
    process_id: text,
    module_id: text,
    status_tech: z.object({ code: text, reference_module_id: text }).nullish(),
  }),
  eldat: z.object({
    wood_allocation: woodAllocation.nullish(),
    transfer_order: transferOrder.nullish(),
    delivery_note: deliveryNote.nullish(),
  }),
});

export type RawDocument = z.output<typeof eldatDocumentSchema>;
export type RawMessage = z.output<typeof message>;
export type RawWoodAllocation = z.output<typeof woodAllocation>;
export type RawTransferOrder = z.output<typeof transferOrder>;
export type RawDeliveryNote = z.output<typeof deliveryNote>;
export type RawTransferAddress = z.output<typeof transferAddress>;
export type RawTransferLocation = z.output<typeof transferLocation>;
export type RawOtherContacts = z.output<typeof otherContacts>;
export type RawParty = z.output<typeof party>;
export type RawLot = z.output<typeof lot>;
export type RawPile = z.output<typeof pile>;
export type RawProduct = z.output<typeof product>;
export type RawAmount = z.output<typeof amount>;
export type RawCoordinate = z.output<typeof coordinate>;
export type RawRoute = z.output<typeof route>;

import { roleSchema, type Haulier, type Organisation, type User } from '@stammweg/domain';
import accounts from '../accounts.json';

export type SampleRecord<MasterRecord> = Omit<MasterRecord, 'updatedAt'>;

export const ASSOCIATION_ID = 'hochschachten';
export const UNRELATED_ORGANISATION_ID = 'lindenau';

/** The range +49 30 23125 xxx is reserved for fiction. */
function buildPhoneNumber(extension: number): string {
  return `+49 30 23125 ${extension}`;
}

type OrganisationRow = [
  id: string,
  name: string,
  type: Organisation['type'],
  street: string,
  postcode: string,
  city: string,
  contactSurname: string,
];

// prettier-ignore
const ORGANISATION_ROWS: OrganisationRow[] = [
  [ASSOCIATION_ID, 'Waldgemeinschaft Hochschachten', 'association', 'Am Triftkanal 4', '94227', 'Zwiesel', 'Hartinger'],
  ['weissgerber', 'Forstbüro Weißgerber', 'forestService', 'Forsthausweg 2', '94258', 'Frauenau', 'Weißgerber'],
  ['hoellbach', 'Sägewerk Höllbach', 'timberBuyer', 'Werkstraße 12', '94209', 'Regen', 'Mühlberger'],
  ['ohetal', 'Plattenwerk Ohetal', 'timberBuyer', 'Industriering 30', '94244', 'Teisnach', 'Sedlmeier'],
  ['grosskopf', 'Holztransporte Großkopf', 'haulier', 'Ladeweg 7', '94249', 'Bodenmais', 'Großkopf'],
  ['poeschl', 'Pöschl Langholz', 'haulier', 'Gewerbepark 5', '94269', 'Rinchnach', 'Pöschl'],
  ['kaltenegger', 'Fuhrbetrieb Kaltenegger', 'haulier', 'Bahnhofstraße 18', '94518', 'Spiegelau', 'Kaltenegger'],
  [UNRELATED_ORGANISATION_ID, 'Gutsforst Lindenau', 'forestOwner', 'Gutshof 1', '94234', 'Viechtach', 'Lindner'],
];

export const SAMPLE_ORGANISATIONS: SampleRecord<Organisation>[] = ORGANISATION_ROWS.map(
  ([id, name, type, street, postcode, city, contactSurname], index) => ({
    id,
    hubId: id,
    name,
    type,
    street,
    postcode,
    city,
    country: 'DE',
    contactSurname,
    contactPhone: buildPhoneNumber(100 + index),
    contactEmail: `buero@${id}.example`,
    certificateType: id === ASSOCIATION_ID ? 'pefc' : null,
    certificateNumber: id === ASSOCIATION_ID ? 'PEFC/04-21-000000' : null,
    active: true,
  }),
);

export const SAMPLE_PARTNERSHIPS = ['weissgerber', 'hoellbach', 'ohetal'].map((partnerOrgId) => ({
  orgId: ASSOCIATION_ID,
  partnerOrgId,
  active: true,
}));

const VEHICLE_TYPES: Record<string, string[]> = {
  grosskopf: ['Short-log truck with crane', 'All-wheel drive'],
  poeschl: ['Long-log truck', 'Short-log truck with crane'],
  kaltenegger: ['Semi-trailer', 'Chip container'],
};

export const SAMPLE_HAULIERS: SampleRecord<Haulier>[] = SAMPLE_ORGANISATIONS.filter(
  ({ type }) => type === 'haulier',
).map(({ id, name }) => ({ id, orgId: id, name, vehicleTypes: VEHICLE_TYPES[id] ?? [], active: true }));

/** A user's id is the local part of their address in `accounts.json`. */
const USER_NAMES = {
  client: 'Maria Hartinger',
  forester: 'Jonas Weißgerber',
  dispatcher: 'Theresa Kronschnabl',
  haulier1: 'Sepp Großkopf',
  haulier2: 'Veronika Pöschl',
  haulier3: 'Milan Kaltenegger',
  allrounder: 'Korbinian Müller',
  unrelated: 'Helene Lindner',
};
export type SampleUserId = keyof typeof USER_NAMES;

export const SAMPLE_USERS: (User & { password: string })[] = accounts.map((account, index) => {
  const id = account.email.split('@')[0] as SampleUserId;
  const organisation = SAMPLE_ORGANISATIONS.find(({ name }) => name === account.organisation);
  if (!organisation)
    throw new Error(`accounts.json names the unknown organisation "${account.organisation}"`);
  return {
    id,
    email: account.email,
    password: account.password,
    name: USER_NAMES[id],
    phone: buildPhoneNumber(200 + index),
    orgId: organisation.id,
    roles: roleSchema.array().parse(account.roles),
    haulierId: organisation.type === 'haulier' ? organisation.id : null,
    language: 'en',
    emailNotifications: true,
  };
});

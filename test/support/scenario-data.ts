import { randomUUID } from 'node:crypto';
import type { Article, Haulier, Location, Organisation, Role, User } from '@stammweg/domain';

export const SCENARIO_PASSWORD = 'scenario-password';

const MASTER_RECORD = { active: true, updatedAt: '2026-01-01T00:00:00.000Z' };

export function buildOrganisation(name: string, type: Organisation['type']): Organisation {
  const id = randomUUID();
  return {
    id,
    hubId: `ORG-${id.slice(0, 8)}`,
    name,
    type,
    street: 'Waldstraße 1',
    postcode: '94227',
    city: 'Zwiesel',
    country: 'DE',
    contactSurname: 'Brandl',
    contactPhone: '+49 30 23125 100',
    contactEmail: `office-${id.slice(0, 8)}@test.example`,
    certificateType: type === 'association' ? 'pefc' : null,
    certificateNumber: type === 'association' ? 'PEFC/04-21-000000' : null,
    ...MASTER_RECORD,
  };
}

export function buildHaulier(organisation: Organisation): Haulier {
  const { id: orgId, name } = organisation;
  return { id: randomUUID(), orgId, name, vehicleTypes: ['Short-log truck with crane'], ...MASTER_RECORD };
}

export function buildUser(name: string, organisation: Organisation, roles: Role[], haulier?: Haulier): User {
  const id = randomUUID();
  return {
    id,
    email: `user-${id.slice(0, 8)}@test.example`,
    name,
    phone: '+49 30 23125 200',
    orgId: organisation.id,
    roles,
    haulierId: haulier?.id ?? null,
    language: 'en',
    emailNotifications: true,
  };
}

export function buildLocation(
  fields: Pick<Location, 'name' | 'kind' | 'orgId'> & Partial<Location>,
): Location {
  return {
    id: randomUUID(),
    lat: 49.0412,
    lng: 13.2871,
    forestDistrict: 'Revier Nord',
    defaultForesterId: null,
    approachPath: [],
    exitPath: [],
    ...MASTER_RECORD,
    ...fields,
  };
}

const ARTICLES = {
  spruce: {
    code: 'FI-SG',
    name: 'Spruce sawlogs',
    woodType: 'Spruce',
    allowedUnits: ['fm', 'pcs'],
    species: 'fi',
    grade: 'fl',
    use: 'sg',
    quality: 'bc',
    tonneBasis: 'lut',
    ...MASTER_RECORD,
  } as Article,
  beech: {
    code: 'BU-IS',
    name: 'Beech pulpwood',
    woodType: 'Beech',
    allowedUnits: ['rm', 'srm', 't'],
    species: 'bu',
    grade: 'is',
    use: 'ih',
    quality: 'in',
    tonneBasis: 'atr',
    ...MASTER_RECORD,
  } as Article,
};

/**
 * Builds master data with new ids, so that tests can share a hub.
 * Every dispatcher sees every haulier, so `haulierSuffix` keeps their names distinct.
 */
export function buildScenarioData(haulierSuffix = '') {
  const organisations = {
    owner: buildOrganisation('Forstverein Tannberg', 'association'),
    forestService: buildOrganisation('Forstbüro Eder', 'forestService'),
    partner: buildOrganisation('Holzhandel Moser', 'timberBuyer'),
    haulierA: buildOrganisation(`Adler Transporte ${haulierSuffix}`.trim(), 'haulier'),
    haulierB: buildOrganisation(`Bauer Langholz ${haulierSuffix}`.trim(), 'haulier'),
    stranger: buildOrganisation('Gutswald Steinau', 'forestOwner'),
  };
  const hauliers = { a: buildHaulier(organisations.haulierA), b: buildHaulier(organisations.haulierB) };
  const users = {
    client: buildUser('Clara Kern', organisations.owner, ['client']),
    dispatcher: buildUser('Doris Lang', organisations.owner, ['dispatcher']),
    forester: buildUser('Florian Eder', organisations.forestService, ['forester']),
    otherForester: buildUser('Franziska Wolf', organisations.forestService, ['forester']),
    driverA: buildUser('Anton Adler', organisations.haulierA, ['haulier'], hauliers.a),
    otherDriverA: buildUser('Agnes Roth', organisations.haulierA, ['haulier'], hauliers.a),
    driverB: buildUser('Bernd Bauer', organisations.haulierB, ['haulier'], hauliers.b),
    partner: buildUser('Paula Moser', organisations.partner, ['client']),
    stranger: buildUser('Simon Stein', organisations.stranger, ['client', 'dispatcher', 'forester']),
  };
  const ownerId = organisations.owner.id;
  const locations = {
    site: buildLocation({
      name: 'Müllerschlag',
      kind: 'harvestSite',
      orgId: ownerId,
      defaultForesterId: users.forester.id,
    }),
    pickup: buildLocation({
      name: 'Polterplatz Eichberg',
      kind: 'pickup',
      orgId: ownerId,
      lat: 49.0122,
      lng: 13.2215,
    }),
    mill: buildLocation({
      name: 'Sägewerk Talmühle',
      kind: 'destination',
      orgId: ownerId,
      lat: 48.9702,
      lng: 13.1268,
      forestDistrict: '',
    }),
    strangerSite: buildLocation({
      name: 'Steinauer Hang',
      kind: 'harvestSite',
      orgId: organisations.stranger.id,
    }),
  };
  const partnerships: [string, string][] = [
    [ownerId, organisations.forestService.id],
    [ownerId, organisations.partner.id],
  ];
  return { organisations, hauliers, users, locations, articles: ARTICLES, partnerships };
}

export type ScenarioData = ReturnType<typeof buildScenarioData>;

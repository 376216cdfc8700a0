import type { Actor, Forester, Location, MasterLookup } from '@stammweg/domain';
import type { ScenarioData } from './scenario-data';

export function listPartnerIds(data: ScenarioData, orgId: string) {
  return data.partnerships
    .filter((pair) => pair.includes(orgId))
    .flatMap((pair) => pair.filter((id) => id !== orgId));
}

export function listForesters(data: ScenarioData): Forester[] {
  const { active, updatedAt } = data.organisations.owner;
  return Object.values(data.users)
    .filter((user) => user.roles.includes('forester'))
    .map(({ id, orgId, name, phone }) => ({ id, orgId, name, phone, active, updatedAt }));
}

/** Builds a lookup that accepts every delivery number. */
export function buildMasterLookup(
  data: ScenarioData,
  locations: Map<string, Location>,
  actor: Actor,
): MasterLookup {
  return {
    getArticle: (code) => Object.values(data.articles).find((article) => article.code === code),
    getLocation: (id) => locations.get(id),
    getHaulier: (id) => Object.values(data.hauliers).find((haulier) => haulier.id === id),
    getForester: (id) => listForesters(data).find((forester) => forester.id === id),
    isPartner: (orgId) => listPartnerIds(data, actor.orgId).includes(orgId),
    canUseDeliveryNumber: () => true,
  };
}

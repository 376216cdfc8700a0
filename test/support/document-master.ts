import type { Location } from '@stammweg/domain';
import type { DocumentMasterLookup } from '@stammweg/domain/eldat';
import type { ScenarioData } from './scenario-data';

export function buildDocumentMaster(
  data: ScenarioData,
  locations: Map<string, Location>,
): DocumentMasterLookup {
  return {
    getArticle: (code) => Object.values(data.articles).find((article) => article.code === code),
    getLocation: (id) => locations.get(id),
    getHaulier: (id) => Object.values(data.hauliers).find((haulier) => haulier.id === id),
    getOrganisation: (id) => Object.values(data.organisations).find((organisation) => organisation.id === id),
    getPerson: (id) => Object.values(data.users).find((user) => user.id === id),
  };
}

import type { OrderChange } from '../../changes/change';
import type { OrderAggregate } from '../../model/order';
import { mergeImportedPiles } from '../../rules/handlers/import-report';
import { getOrderFields, setOrderFields } from '../../rules/order-fields';
import type { DocumentContent } from '../content';
import { listDocumentStates } from '../facts';
import type { DocumentMasterLookup } from '../master-lookup';
import { compareDocuments, type DocumentDifference } from '../readable/compare-documents';
import type { DocumentLocale } from '../readable/describe-document';
import { resolveDocumentContent } from '../resolve-content';
import type { ImportPlan } from './plan-import';
import type { ImportEntry } from './resolve-import';

/** Applies only the values that a document shows. */
function applyAmendment(plan: ImportPlan, current: OrderAggregate, change: OrderChange): OrderAggregate {
  if (change.kind === 'amendOrder') {
    const amended = setOrderFields(current, { ...getOrderFields(current), ...change.fields });
    const pile = change.externalPile && {
      pileLat: change.externalPile.lat,
      pileLng: change.externalPile.lng,
    };
    return { ...amended, order: { ...amended.order, ...pile } };
  }
  if (change.kind !== 'importHarvestReport' || !current.report) return current;
  const { orderId, eudrReference } = change;
  const hasTransports = plan.linkedTransports.some(({ order }) => order.sourceOrderId === orderId);
  const locationId = hasTransports ? current.order.locationId : change.locationId;
  const lines = mergeImportedPiles(change, current).map((pile) => ({ ...pile, orderId }));
  return {
    ...current,
    order: { ...current.order, locationId, eudrReference },
    report: { ...current.report, ...change.report, lines },
  };
}

/** Knows the plan's articles and places, new ones included. Parties are not compared. */
function createPlanLookup({ storedArticles, places }: ImportPlan): DocumentMasterLookup {
  const newLocations = places.flatMap(({ key, place: { name, district, position } }) =>
    position ? { id: key, name, forestDistrict: district, ...position, approachPath: [], exitPath: [] } : [],
  );
  const locations = [...places.flatMap(({ candidates }) => candidates), ...newLocations];
  return {
    getArticle: (code) => storedArticles.find((article) => article.code === code),
    getLocation: (locationId) => locations.find(({ id }) => id === locationId),
    getHaulier: () => undefined,
    getOrganisation: () => undefined,
    getPerson: () => undefined,
  };
}

function buildMainContent(
  aggregate: OrderAggregate,
  master: DocumentMasterLookup,
): DocumentContent | undefined {
  // A draft has no document yet, so it is shown as the request that it would become.
  const [state] = listDocumentStates({ ...aggregate, order: { ...aggregate.order, onExchange: true } }, null);
  return state && resolveDocumentContent(state, aggregate.order, master);
}

/** Returns what importing a revision would change on the order that an earlier revision made. */
export function compareAmendment(
  plan: ImportPlan,
  { existing, change }: ImportEntry,
  locale: DocumentLocale,
): DocumentDifference[] {
  if (!existing || !change) return [];
  const master = createPlanLookup(plan);
  const before = buildMainContent(existing, master);
  const after = buildMainContent(applyAmendment(plan, existing, change), master);
  return before && after ? compareDocuments(before, after, locale) : [];
}

import { getDistance } from 'geolib';
import { LIMITS } from '../../model/limits';
import type { Actor, Article, Location, LocationKind, Organisation } from '../../model/master-data';
import type { OrderAggregate } from '../../model/order';
import type { Pile } from '../../model/order-children';
import type { Language } from '../../model/primitives';
import type { DocumentItem, DocumentParty, DocumentPlace } from '../content';
import { deriveUuid } from '../derived-id';
import { groupBy } from '../group-by';
import type { EldatFile } from '../read/read-document';
import { shortenText } from '../remarks';
import { identifyImportUnits, type ImportUnit } from './identity';
import {
  findMatchingLocation,
  findMatchingOrganisation,
  hasSameWoodCodes,
  listArticleCandidates,
} from './matching';

/** A released pile that is not hauled or written off in full, with the id and site of its felling order. */
interface RoadsidePile {
  pile: Pile;
  orderId: string;
  locationId: string;
}

interface ImportContext {
  actor: Actor;
  /** The language of the labels in an imported description. */
  language: Language;
  roadsidePiles: readonly RoadsidePile[];
  locations: readonly Location[];
  articles: readonly Article[];
  organisations: readonly Organisation[];
  /** The organisation's orders whose `importReference.processId` is that of the file, and their parts. */
  processOrders: readonly OrderAggregate[];
  /** The transports whose source is one of `processOrders`. */
  linkedTransports: readonly OrderAggregate[];
}

export interface PlaceMatch {
  /** Also the id of the location that is created if the user chooses no stored one. */
  key: string;
  kind: LocationKind;
  place: DocumentPlace;
  matchedId: string | null;
  candidates: Location[];
}

export interface ArticleMatch {
  key: string;
  /** The first item with these codes and this unit. */
  item: DocumentItem;
  matchedCode: string | null;
  candidates: Article[];
}

export interface PartnerMatch {
  role: 'client' | 'haulier';
  party: DocumentParty;
  organisation: Organisation | undefined;
}

export interface PlannedUnit extends ImportUnit {
  siteKey: string;
  destinationKey: string | null;
}

/** A file, matched against the organisation's master data and earlier imports. */
export interface ImportPlan extends Pick<
  ImportContext,
  'language' | 'roadsidePiles' | 'processOrders' | 'linkedTransports'
> {
  file: EldatFile;
  units: PlannedUnit[];
  droppedOrders: OrderAggregate[];
  places: PlaceMatch[];
  articles: ArticleMatch[];
  storedArticles: readonly Article[];
  partners: PartnerMatch[];
}

/** Piles further apart than this are not reached from one loading place. */
const SITE_RADIUS_METERS = 2_000;

export function getArticleMatchKey({
  articleCode,
  species,
  grade,
  use,
  quality,
  unit,
  tonneBasis,
}: DocumentItem): string {
  return [articleCode, species, grade, use, quality, tonneBasis ?? unit].join('/');
}

function matchPlace(
  place: DocumentPlace,
  kind: LocationKind,
  { existing }: ImportUnit,
  context: ImportContext,
): PlaceMatch {
  const { orgId } = context.actor;
  const isDestination = kind === 'destination';
  const key = deriveUuid('place', orgId, kind, place);
  const candidates = context.locations.filter(
    (location) =>
      location.active &&
      (location.orgId ?? orgId) === orgId &&
      (location.kind === 'destination') === isDestination,
  );
  // The user settled this place when they imported an earlier revision.
  const earlierOrder = existing?.order.importReference?.placeKeys.includes(key) ? existing.order : undefined;
  const earlierId = isDestination ? earlierOrder?.destinationId : earlierOrder?.locationId;
  return {
    key,
    kind,
    place,
    candidates,
    matchedId: earlierId ?? findMatchingLocation(place, candidates)?.id ?? null,
  };
}

/** Returns the place of a unit's piles: one of `knownSites` if it is near, or else a new one at the first pile. */
function locateUnit(
  { content }: EldatFile,
  { items }: ImportUnit,
  knownSites: readonly DocumentPlace[],
): DocumentPlace {
  const position = items.find((item) => item.position)?.position ?? null;
  const knownSite = knownSites.find(
    (site) => site.position && (!position || getDistance(site.position, position) <= SITE_RADIUS_METERS),
  );
  if (knownSite) return knownSite;
  const fallbackName = [content.client.name, items[0].lotNumber ?? items[0].pileNumber]
    .filter(Boolean)
    .join(' ');
  const name = (!content.site?.position && content.site?.name) || fallbackName;
  return { name, district: content.site?.district ?? '', position };
}

function truncatePlace(place: DocumentPlace, fallbackName: string): DocumentPlace {
  return {
    name: shortenText(place.name || fallbackName, LIMITS.maxNameLength),
    district: shortenText(place.district, LIMITS.maxNameLength),
    position: place.position,
  };
}

/** Returns the article that the user chose for this pile when they imported an earlier revision. */
function findEarlierArticle(
  item: DocumentItem,
  { existing }: ImportUnit,
  candidates: readonly Article[],
): Article | undefined {
  const lines =
    existing?.report?.lines.filter(({ number }) => number === item.pileNumber) ?? existing?.lines ?? [];
  return candidates.find(
    ({ code, species }) => species === item.species && lines.some(({ articleCode }) => articleCode === code),
  );
}

function matchArticles(units: readonly ImportUnit[], { articles }: ImportContext): ArticleMatch[] {
  const unitItems = units.flatMap((unit) => unit.items.map((item) => ({ unit, item })));
  return groupBy(unitItems, ({ item }) => getArticleMatchKey(item)).map(([{ unit, item }]) => {
    const candidates = listArticleCandidates(item, articles);
    const sameWood = candidates.filter((article) => hasSameWoodCodes(article, item));
    const match =
      sameWood.find(({ code }) => code === item.articleCode) ??
      (sameWood.length === 1 ? sameWood[0] : findEarlierArticle(item, unit, candidates));
    return { key: getArticleMatchKey(item), item, candidates, matchedCode: match?.code ?? null };
  });
}

function matchPartners({ content }: EldatFile, { organisations }: ImportContext): PartnerMatch[] {
  return (['client', 'haulier'] as const).flatMap((role) => {
    const party = content[role];
    return party ? { role, party, organisation: findMatchingOrganisation(party, organisations) } : [];
  });
}

export function planImport(file: EldatFile, context: ImportContext): ImportPlan {
  const { kind, client, site, destination } = file.content;
  const { units, droppedOrders } = identifyImportUnits(file, context.actor.orgId, context.processOrders);
  const places = new Map<string, PlaceMatch>();
  const knownSites = site ? [site] : [];

  function addPlace(place: DocumentPlace, locationKind: LocationKind, unit: ImportUnit): string {
    const match = matchPlace(truncatePlace(place, client.name), locationKind, unit, context);
    if (!places.has(match.key)) places.set(match.key, match);
    return match.key;
  }

  const plannedUnits = units.map((unit) => {
    const unitSite = locateUnit(file, unit, knownSites);
    knownSites.push(unitSite);
    return {
      ...unit,
      siteKey: addPlace(unitSite, kind === 'harvestReport' ? 'harvestSite' : 'pickup', unit),
      destinationKey: destination && addPlace(destination, 'destination', unit),
    };
  });
  return {
    file,
    language: context.language,
    roadsidePiles: context.roadsidePiles,
    processOrders: context.processOrders,
    linkedTransports: context.linkedTransports,
    units: plannedUnits,
    droppedOrders,
    places: [...places.values()],
    articles: matchArticles(units, context),
    storedArticles: context.articles,
    partners: matchPartners(file, context),
  };
}

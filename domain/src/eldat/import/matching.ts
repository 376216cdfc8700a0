import { getDistance } from 'geolib';
import { listFoldedSpellings } from '../../lib/search-text';
import type { Article, Location, Organisation } from '../../model/master-data';
import { WOOD_CODE_FIELDS } from '../code-lists/wood-codes';
import type { DocumentItem, DocumentParty, DocumentPlace } from '../content';

const SAME_PLACE_RADIUS_METERS = 300;
const SAME_NAME_RADIUS_METERS = 5_000;

function listNameKeys(name: string): string[] {
  return listFoldedSpellings(name).map((spelling) => spelling.replace(/[^a-z0-9]/g, ''));
}

function isSameName(name: string, otherName: string): boolean {
  const keys = listNameKeys(name);
  return listNameKeys(otherName).some((key) => key !== '' && keys.includes(key));
}

export function findMatchingOrganisation(
  party: DocumentParty,
  organisations: readonly Organisation[],
): Organisation | undefined {
  return (
    organisations.find(({ name }) => isSameName(name, party.name)) ??
    organisations.find(
      ({ postcode, street }) => postcode === party.postcode && isSameName(street, party.street),
    )
  );
}

/** Returns the nearest location of the same name in the area, or else the nearest one on the same spot. */
export function findMatchingLocation(
  place: DocumentPlace,
  locations: readonly Location[],
): Location | undefined {
  const { position } = place;
  if (!position) return locations.find(({ name }) => isSameName(name, place.name));
  const nearby = locations
    .map((location) => ({ location, distanceMeters: getDistance(position, location) }))
    .filter(({ distanceMeters }) => distanceMeters <= SAME_NAME_RADIUS_METERS)
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  const match =
    nearby.find(({ location }) => isSameName(location.name, place.name)) ??
    nearby.find(({ distanceMeters }) => distanceMeters <= SAME_PLACE_RADIUS_METERS);
  return match?.location;
}

/** Returns the articles that can hold `item` without converting its quantity, the most similar first. */
export function listArticleCandidates(item: DocumentItem, articles: readonly Article[]): Article[] {
  const measureSimilarity = (article: Article): number =>
    WOOD_CODE_FIELDS.reduce((score, field) => score * 2 + Number(article[field] === item[field]), 0) * 2 +
    Number(article.code === item.articleCode);
  return articles
    .filter((article) => article.active && article.allowedUnits.includes(item.unit))
    .filter((article) => item.tonneBasis === null || article.tonneBasis === item.tonneBasis)
    .sort((a, b) => measureSimilarity(b) - measureSimilarity(a));
}

export function hasSameWoodCodes(article: Article, item: DocumentItem): boolean {
  return WOOD_CODE_FIELDS.every((field) => article[field] === item[field]);
}

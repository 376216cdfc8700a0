import type { Change, ChangeOfKind } from '../../changes/change';
import { LIMITS } from '../../model/limits';
import type { LatLng } from '../../model/primitives';
import type { DocumentRoute } from '../content';
import { getChoice, type ImportChoices } from './import-choices';
import type { ImportPlan, PlaceMatch } from './plan-import';

/** Thins out a recorded track evenly, and keeps both ends. */
function fitPath(route: DocumentRoute | null): LatLng[] | undefined {
  if (!route) return undefined;
  const step = Math.ceil((route.path.length - 1) / (LIMITS.maxRoutePoints - 1));
  return route.path.filter((_, index) => index % step === 0 || index === route.path.length - 1);
}

/** The file's routes belong to its first site. They never replace a route that somebody here has drawn. */
function buildRouteChange(
  plan: ImportPlan,
  match: PlaceMatch,
  locationId: string,
): ChangeOfKind<'saveRoutes'> | null {
  const stored = match.candidates.find(({ id }) => id === locationId);
  const isEditable = stored ? stored.orgId !== null : locationId === match.key;
  if (match !== plan.places[0] || !isEditable) return null;
  const approachPath = stored?.approachPath.length ? undefined : fitPath(plan.file.content.approachRoute);
  const exitPath = stored?.exitPath.length ? undefined : fitPath(plan.file.content.exitRoute);
  return approachPath || exitPath ? { kind: 'saveRoutes', locationId, approachPath, exitPath } : null;
}

export function buildPlaceChanges(plan: ImportPlan, match: PlaceMatch, choices: ImportChoices): Change[] {
  const { key, kind, place, candidates } = match;
  const locationId = getChoice(choices, key);
  const changes: Change[] = [];
  if (locationId === key && place.position && !candidates.some(({ id }) => id === key)) {
    const fields = {
      kind,
      name: place.name,
      ...place.position,
      forestDistrict: place.district,
      defaultForesterId: null,
    };
    changes.push({ kind: 'createLocation', locationId, fields });
  }
  const routeChange = buildRouteChange(plan, match, locationId);
  return routeChange ? [...changes, routeChange] : changes;
}

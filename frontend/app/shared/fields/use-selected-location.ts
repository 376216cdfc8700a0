import type { ChangeOfKind, Location } from '@stammweg/domain';
import { useStoredLocation } from '../../../src/hooks/use-master-data';

/** A map pin that is stored together with the order that uses it. */
export type NewLocation = ChangeOfKind<'createLocation'>;

/** What a stored location and a new pin have in common. */
export type SelectableLocation = NewLocation['fields'] & Pick<Location, 'id'>;

export function toSelectableLocation({ locationId, fields }: NewLocation): SelectableLocation {
  return { id: locationId, ...fields };
}

/** Returns the stored location or the new pin with `locationId`. */
export function useSelectedLocation(
  locationId: string | null,
  newLocations: readonly NewLocation[],
): SelectableLocation | null {
  const { data: storedLocation = null } = useStoredLocation(locationId);
  return newLocations.map(toSelectableLocation).find(({ id }) => id === locationId) ?? storedLocation;
}

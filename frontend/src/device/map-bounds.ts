import type { LatLng } from '@stammweg/domain';
import { useMemo } from 'react';

/** The south-west and the north-east corner. */
export type MapBounds = [LatLng, LatLng];

const CENTRAL_EUROPE: LatLng[] = [
  { lat: 47, lng: 6 },
  { lat: 55, lng: 15 },
];
/** About 500 m, so that a single position shows with its surroundings. */
const MINIMUM_SPAN_DEGREES = 0.005;

function calculateRange(degrees: number[]): [number, number] {
  const minimum = degrees.reduce((first, second) => Math.min(first, second));
  const maximum = degrees.reduce((first, second) => Math.max(first, second));
  const margin = Math.max(0, MINIMUM_SPAN_DEGREES - (maximum - minimum)) / 2;
  return [minimum - margin, maximum + margin];
}

/** Returns the area that contains `focusPositions`. Its identity changes only when its values do. */
export function useFocusBounds(focusPositions: LatLng[]): MapBounds {
  const positions = focusPositions.length > 0 ? focusPositions : CENTRAL_EUROPE;
  const [south, north] = calculateRange(positions.map(({ lat }) => lat));
  const [west, east] = calculateRange(positions.map(({ lng }) => lng));
  return useMemo(
    () => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ],
    [south, west, north, east],
  );
}

import type { PositionResult } from './screen-adapters';

/** GPS under a canopy stays within this radius. Cell towers and "approximate location" are off by kilometres. */
const MAX_ACCURACY_RADIUS_METRES = 200;

interface FixCoordinates {
  latitude: number;
  longitude: number;
  /** The radius of uncertainty in metres, if the system reports one. */
  accuracy: number | null;
}

export function toPositionResult({ latitude, longitude, accuracy }: FixCoordinates): PositionResult {
  const isApproximate = accuracy !== null && accuracy > MAX_ACCURACY_RADIUS_METRES;
  return { status: isApproximate ? 'approximate' : 'found', position: { lat: latitude, lng: longitude } };
}

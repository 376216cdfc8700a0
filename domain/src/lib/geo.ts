import { getDistance, getGreatCircleBearing } from 'geolib';
import type { LatLng } from '../model/primitives';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface Course {
  distanceMeters: number;
  bearingDegrees: number;
  compassPoint: CompassPoint;
}

/** Returns the straight-line distance and initial bearing from `origin` to `target`. */
export function calculateCourse(origin: LatLng, target: LatLng): Course {
  const bearingDegrees = Math.round(getGreatCircleBearing(origin, target)) % 360;
  return {
    distanceMeters: getDistance(origin, target),
    bearingDegrees,
    compassPoint: COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? 'N',
  };
}

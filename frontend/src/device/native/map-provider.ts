import type { LatLng } from '@stammweg/domain';
import { isRunningInExpoGo } from 'expo';
import { PixelRatio, Platform } from 'react-native';
import {
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
  type MapType,
} from 'react-native-maps';
import type { MapLayer } from '../screen-adapters';
import { hasIosGoogleMapsKey } from './build-settings';

/** An iOS build links Google Maps only if it has a key, and Expo Go for iOS never does. */
const isGoogleMap = Platform.OS === 'android' || (hasIosGoogleMapsKey() && !isRunningInExpoGo());

export const MAP_PROVIDER = isGoogleMap ? PROVIDER_GOOGLE : PROVIDER_DEFAULT;

export const MAP_TYPES: Record<MapLayer, MapType> = {
  road: 'standard',
  // Apple Maps has no terrain layer.
  terrain: isGoogleMap ? 'terrain' : 'mutedStandard',
  // Imagery with the roads drawn over it, because the canopy hides forest roads.
  satellite: 'hybrid',
};

/** A point covers about 2 m when a loading point's routes fill the screen. */
const METRES_PER_POINT = 2;

/** Converts dash lengths from points. Google Maps takes pixels on Android and metres on iOS. */
export function toNativeDashPattern(dashPattern: number[]): number[] {
  if (!isGoogleMap) return dashPattern;
  const scale = Platform.OS === 'android' ? PixelRatio.get() : METRES_PER_POINT;
  return dashPattern.map((length) => length * scale);
}

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

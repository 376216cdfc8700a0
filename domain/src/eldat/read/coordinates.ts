import type { Converter } from 'proj4';
import type { LatLng } from '../../model/primitives';
import type { DocumentRoute } from '../content';
import { measureRoute } from '../resolve-content';
import type { RawCoordinate, RawRoute } from './file-schema';
import { EldatReadError } from './read-error';

declare const require: (moduleName: string) => unknown;

interface ProjectedSystem {
  definition: string;
  centralMeridian: number;
  /** German surveyors often write the UTM zone in front of the easting: 33374820 for 374820 in zone 33. */
  eastingPrefix: number;
}

function defineUtmZone(zone: number): ProjectedSystem {
  const definition = `+proj=utm +zone=${zone} +ellps=GRS80 +towgs84=0,0,0 +units=m`;
  return { definition, centralMeridian: zone * 6 - 183, eastingPrefix: zone * 1_000_000 };
}

/** Uses the nationwide shift from DHDN to WGS 84 (EPSG:1777), which is exact to about 3 m. */
function defineGaussKruegerZone(zone: number): ProjectedSystem {
  const projection = `+proj=tmerc +lat_0=0 +lon_0=${zone * 3} +k=1 +x_0=${zone}500000 +y_0=0 +units=m`;
  const datum = '+ellps=bessel +towgs84=598.1,73.7,418.2,0.202,0.045,-2.455,6.7';
  return { definition: `${projection} ${datum}`, centralMeridian: zone * 3, eastingPrefix: 0 };
}

const PROJECTED_SYSTEMS = new Map([
  ['25832', defineUtmZone(32)],
  ['25833', defineUtmZone(33)],
  ['32632', defineUtmZone(32)],
  ['32633', defineUtmZone(33)],
  ['31466', defineGaussKruegerZone(2)],
  ['31467', defineGaussKruegerZone(3)],
  ['31468', defineGaussKruegerZone(4)],
  ['31469', defineGaussKruegerZone(5)],
]);

/** ETRS89 (4258) differs from WGS 84 by less than a metre. Without a name, only values in range pass. */
const GEOGRAPHIC_SYSTEMS = ['4326', '4258', 'WGS84', ''];

const MAX_MERIDIAN_OFFSET_DEGREES = 10;
/** About a metre, which is as exact as these conversions are. */
const DEGREE_DECIMALS = 5;

function isBetween(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

function isInDegreeRange({ latitude, longitude }: Omit<RawCoordinate, 'crs'>): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

function readDegrees(coordinate: RawCoordinate): LatLng | null {
  const { latitude: lat, longitude: lng } = coordinate;
  // Central Europe with its axes swapped lies in the Gulf of Aden.
  const hasSwappedAxes = isBetween(lat, 5, 19) && isBetween(lng, 45, 56);
  return isInDegreeRange(coordinate) && !hasSwappedAxes ? { lat, lng } : null;
}

const convertersByDefinition = new Map<string, Converter>();

/**
 * Few files need proj4, so an inline require keeps it out of the app's start. A dynamic import would make
 * Metro split it into a bundle of its own, which a development build cannot load offline.
 */
function getConverter({ definition }: ProjectedSystem): Converter {
  const proj4 = require('proj4/dist/proj4') as (fromSystem: string, toSystem: string) => Converter;
  const converter = convertersByDefinition.get(definition) ?? proj4(definition, 'WGS84');
  convertersByDefinition.set(definition, converter);
  return converter;
}

function convertToDegrees(coordinate: RawCoordinate, system: ProjectedSystem): LatLng | null {
  const converter = getConverter(system);
  const { longitude, latitude: northing } = coordinate;
  const easting = longitude > system.eastingPrefix ? longitude - system.eastingPrefix : longitude;
  const { x: lng, y: lat } = converter.forward({ x: easting, y: northing });
  const isInZone =
    Math.abs(lng - system.centralMeridian) <= MAX_MERIDIAN_OFFSET_DEGREES && isBetween(lat, 35, 72);
  return isInZone
    ? { lat: Number(lat.toFixed(DEGREE_DECIMALS)), lng: Number(lng.toFixed(DEGREE_DECIMALS)) }
    : null;
}

/** Returns the position in WGS 84. 0, 0 is what senders write when they have none. */
export function readPosition(coordinate: RawCoordinate | null | undefined): LatLng | null {
  if (!coordinate || (coordinate.latitude === 0 && coordinate.longitude === 0)) return null;
  const systemName = coordinate.crs.toUpperCase().replace(/^EPSG:?|\s/g, '');
  const projectedSystem = PROJECTED_SYSTEMS.get(systemName);
  if (!projectedSystem && !GEOGRAPHIC_SYSTEMS.includes(systemName)) {
    throw new EldatReadError('unknownCoordinateSystem', coordinate.crs);
  }
  const position = projectedSystem ? convertToDegrees(coordinate, projectedSystem) : readDegrees(coordinate);
  if (position) return position;
  const { latitude, longitude, crs } = coordinate;
  throw new EldatReadError(
    'implausiblePosition',
    `latitude ${latitude}, longitude ${longitude}, crs "${crs}"`,
  );
}

/** A route may omit `crs`. It is then in degrees or, if its values rule that out, in the system of its place. */
export function readRoute(rawRoute: RawRoute | null | undefined, placeCrs = ''): DocumentRoute | null {
  if (!rawRoute) return null;
  const crs = rawRoute.crs || (rawRoute.route.every(isInDegreeRange) ? '' : placeCrs);
  const positions = rawRoute.route.map((point) => readPosition({ ...point, crs }));
  const path = positions.filter((position) => position !== null);
  const lengthMeters = measureRoute(path);
  return lengthMeters === null ? null : { lengthMeters, path };
}

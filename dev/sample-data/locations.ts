import type { LatLng, Location, LocationKind } from '@stammweg/domain';
import {
  ASSOCIATION_ID,
  UNRELATED_ORGANISATION_ID,
  type SampleRecord,
  type SampleUserId,
} from './organisations';

type LocationRow = [name: string, kind: LocationKind, lat: number, lng: number];

interface District {
  name: string;
  orgId: string | null;
  foresterId: SampleUserId | null;
  rows: LocationRow[];
}

const DISTRICTS: District[] = [
  {
    name: 'Falkenhang',
    orgId: ASSOCIATION_ID,
    foresterId: 'forester',
    rows: [
      ['Müllerschlag', 'harvestSite', 49.0612, 13.2671],
      ['Bärenriegel', 'harvestSite', 49.0874, 13.2893],
      ['Hirschsprung', 'harvestSite', 49.0721, 13.3124],
      ['Kohlstatt', 'harvestSite', 49.0508, 13.3011],
      ['Sulzhänge', 'harvestSite', 49.0953, 13.2512],
      ['Ahornbachl', 'harvestSite', 49.0779, 13.2318],
      ['Windwurf Nordhang', 'harvestSite', 49.1032, 13.2741],
      ['Lagerplatz Rußhütte', 'pickup', 49.0412, 13.2871],
      ['Wendeplatte Schleicher', 'pickup', 49.0588, 13.2402],
      ['Forsthaus Scheuereck', 'pickup', 49.0655, 13.3297],
    ],
  },
  {
    name: 'Glasberg',
    orgId: ASSOCIATION_ID,
    foresterId: 'forester',
    rows: [
      ['Glaserwald', 'harvestSite', 48.9921, 13.3318],
      ['Tannenhöhe', 'harvestSite', 48.9764, 13.3521],
      ['Schwarzfilz', 'harvestSite', 49.0143, 13.3467],
      ['Buchenleite', 'harvestSite', 48.9612, 13.3105],
      ['Pfaffenriegel', 'harvestSite', 48.9488, 13.2762],
      ['Steinklamm', 'harvestSite', 48.9301, 13.3388],
      ['Köhlerwiese', 'harvestSite', 48.9837, 13.2703],
      ['Lagerplatz Alte Säge', 'pickup', 49.0027, 13.2954],
      ['Triftbrücke', 'pickup', 48.9559, 13.3449],
      ['Nasslager Flanitz', 'pickup', 48.9952, 13.2588],
    ],
  },
  {
    name: 'Silberbach',
    orgId: ASSOCIATION_ID,
    foresterId: 'allrounder',
    rows: [
      ['Silberleite', 'harvestSite', 49.0567, 13.1342],
      ['Hennenkobel', 'harvestSite', 49.0431, 13.1789],
      ['Rotbachhang', 'harvestSite', 49.0318, 13.1127],
      ['Kiesberg', 'harvestSite', 49.0692, 13.1704],
      ['Föhrenbühl', 'harvestSite', 49.0104, 13.1511],
      ['Moosgraben', 'harvestSite', 49.0836, 13.1493],
      ['Wolfsgrube', 'harvestSite', 48.9968, 13.1876],
      ['Lagerplatz Eichberg', 'pickup', 49.0122, 13.2215],
      ['Parkplatz Schöneben', 'pickup', 49.0489, 13.1532],
      ['Kreuzstraßl', 'pickup', 49.0251, 13.1698],
    ],
  },
  {
    name: 'Gutswald',
    orgId: UNRELATED_ORGANISATION_ID,
    foresterId: 'unrelated',
    rows: [['Lindenauer Holz', 'harvestSite', 49.0912, 12.9144]],
  },
  {
    name: '',
    orgId: null,
    foresterId: null,
    rows: [
      ['Sägewerk Höllbach', 'destination', 48.9702, 13.1268],
      ['Plattenwerk Ohetal', 'destination', 49.0398, 12.9931],
    ],
  },
];

type Offset = [lat: number, lng: number];
const APPROACH_OFFSETS: Offset[] = [
  [-0.0062, -0.0121],
  [-0.0051, -0.0072],
  [-0.0019, -0.0048],
  [0, 0],
];
const EXIT_OFFSETS: Offset[] = [
  [0, 0],
  [0.0011, 0.0043],
  [-0.0014, 0.0088],
  [-0.0058, 0.0104],
];

function buildPath(origin: LatLng, offsets: Offset[]): LatLng[] {
  return offsets.map(([lat, lng]) => ({
    lat: Number((origin.lat + lat).toFixed(5)),
    lng: Number((origin.lng + lng).toFixed(5)),
  }));
}

export const SAMPLE_LOCATIONS: SampleRecord<Location>[] = DISTRICTS.flatMap((district, districtIndex) =>
  district.rows.map(([name, kind, lat, lng], rowIndex) => {
    // Every second site is left without routes, for drawing them by hand.
    const hasRoutes = kind !== 'destination' && rowIndex % 2 === 0;
    return {
      id: `site-${districtIndex + 1}${rowIndex}`,
      orgId: district.orgId,
      kind,
      name,
      lat,
      lng,
      forestDistrict: district.name,
      defaultForesterId: district.foresterId,
      approachPath: hasRoutes ? buildPath({ lat, lng }, APPROACH_OFFSETS) : [],
      exitPath: hasRoutes ? buildPath({ lat, lng }, EXIT_OFFSETS) : [],
      active: true,
    };
  }),
);

export function getSampleLocation(name: string): SampleRecord<Location> {
  const location = SAMPLE_LOCATIONS.find((candidate) => candidate.name === name);
  if (!location) throw new Error(`No sample location is named "${name}"`);
  return location;
}

import type { OrderStatus, Unit } from '@stammweg/domain';
import type { SampleUserId } from './organisations';

export interface TransportPlan {
  /** `declined` ends as a draft, and `split` as a container with two posted children. */
  outcome: OrderStatus | 'declined' | 'split';
  /** Defaults to the whole pile. */
  quantity?: number;
  /** Without a driver the request goes to the exchange. */
  driverId?: SampleUserId;
}

interface LinePlan {
  articleCode: string;
  quantity: number;
  unit: Unit;
  transports: TransportPlan[];
}

export interface FellingPlan {
  siteName: string;
  /** `unreleased` ends as harvested with `readyForPickup` off. The hub closes harvested orders itself. */
  outcome: OrderStatus | 'declined' | 'unreleased';
  /** Relative to today. */
  startDay: number;
  description: string;
  lines: LinePlan[];
  note?: string;
  /** Whether the forester photographs each pile. */
  hasPhotos?: boolean;
}

function planLine(
  articleCode: string,
  quantity: number,
  unit: Unit,
  ...transports: TransportPlan[]
): LinePlan {
  return { articleCode, quantity, unit, transports };
}

const THINNING = 'Thinning by harvester. Keep to the marked extraction lanes.';
const BARK_BEETLE = 'Bark beetle: fell the marked trees and move them out of the stand at once.';
const WINDTHROW = 'Clear the windthrow. Cut to 5.10 m, and stack at the forest road.';
const FINAL_FELLING = 'Fell the marked mature trees by chainsaw. Spare the young firs.';

export const FELLING_PLANS: FellingPlan[] = [
  {
    siteName: 'Ahornbachl',
    outcome: 'harvested',
    startDay: -58,
    description: BARK_BEETLE,
    lines: [
      planLine('FI-SG', 47.3, 'fm', { outcome: 'closed', driverId: 'haulier1' }),
      planLine('FI-IS', 36, 'rm', { outcome: 'closed', driverId: 'haulier3' }),
    ],
  },
  {
    siteName: 'Kiesberg',
    outcome: 'harvested',
    startDay: -49,
    description: THINNING,
    lines: [
      planLine('KI-PA', 24.1, 'fm', { outcome: 'closed', driverId: 'haulier2' }),
      planLine('NH-HS', 78, 'srm', { outcome: 'closed', driverId: 'haulier3' }),
    ],
  },
  {
    siteName: 'Köhlerwiese',
    outcome: 'harvested',
    startDay: -41,
    description: FINAL_FELLING,
    lines: [
      planLine('BU-ST', 22.7, 'fm', { outcome: 'closed', driverId: 'haulier2' }),
      planLine('BU-IS', 21.4, 't', { outcome: 'closed', driverId: 'haulier1' }),
    ],
  },
  {
    siteName: 'Glaserwald',
    outcome: 'harvested',
    startDay: -34,
    description: FINAL_FELLING,
    lines: [
      planLine('FI-ST', 73.6, 'fm', { outcome: 'closed', driverId: 'haulier2' }),
      planLine('FI-IS', 38, 'rm', { outcome: 'closed', driverId: 'haulier1' }),
    ],
  },
  {
    siteName: 'Silberleite',
    outcome: 'harvested',
    startDay: -27,
    description: THINNING,
    lines: [
      planLine('KI-PA', 49.2, 'fm', { outcome: 'closed', driverId: 'haulier1' }),
      planLine('NH-HS', 155, 'srm', { outcome: 'delivered', driverId: 'haulier3' }),
      planLine('BU-IS', 31, 'rm'),
    ],
  },
  {
    siteName: 'Hirschsprung',
    outcome: 'harvested',
    startDay: -19,
    description: BARK_BEETLE,
    note: 'The barrier is locked. The key is in the box at the forest office.',
    lines: [
      planLine(
        'FI-SG',
        96.4,
        'fm',
        { outcome: 'delivered', quantity: 48, driverId: 'haulier1' },
        { outcome: 'accepted', quantity: 48.4, driverId: 'haulier2' },
      ),
      planLine('FI-IS', 42, 'rm', { outcome: 'delivered', driverId: 'haulier2' }),
    ],
  },
  {
    siteName: 'Windwurf Nordhang',
    outcome: 'harvested',
    startDay: -13,
    description: WINDTHROW,
    note: 'Snow chains are needed above the second bend.',
    hasPhotos: true,
    lines: [
      planLine(
        'FI-SG',
        212.5,
        'fm',
        { outcome: 'inTransit', quantity: 100, driverId: 'haulier1' },
        { outcome: 'posted', quantity: 50 },
      ),
      planLine('FI-ST', 58.3, 'fm', { outcome: 'inTransit', driverId: 'haulier2' }),
      planLine('FI-IS', 84, 'rm', { outcome: 'declined', driverId: 'haulier3' }),
    ],
  },
  {
    siteName: 'Buchenleite',
    outcome: 'harvested',
    startDay: -11,
    description: FINAL_FELLING,
    lines: [
      planLine('BU-ST', 46.8, 'fm', { outcome: 'loading', driverId: 'haulier2' }),
      planLine(
        'BU-IS',
        64.5,
        't',
        { outcome: 'cancelled', quantity: 22, driverId: 'haulier1' },
        { outcome: 'posted', quantity: 44 },
      ),
    ],
  },
  {
    siteName: 'Schwarzfilz',
    outcome: 'harvested',
    startDay: -9,
    description: THINNING,
    lines: [
      planLine('FI-SG', 100, 'fm', { outcome: 'assigned', driverId: 'haulier1' }),
      planLine('FI-IS', 76, 'rm', { outcome: 'accepted', driverId: 'haulier3' }),
      planLine('NH-HS', 240, 'srm', { outcome: 'loading', quantity: 160, driverId: 'haulier3' }),
    ],
  },
  {
    siteName: 'Rotbachhang',
    outcome: 'harvested',
    startDay: -8,
    description: WINDTHROW,
    lines: [
      planLine('FI-SG', 148, 'fm', { outcome: 'split' }),
      planLine('TA-SG', 27.9, 'fm', { outcome: 'accepted', driverId: 'haulier1' }),
      planLine('KI-PA', 33.4, 'fm', { outcome: 'declined', driverId: 'haulier2' }),
    ],
  },
  {
    siteName: 'Pfaffenriegel',
    outcome: 'harvested',
    startDay: -7,
    description: BARK_BEETLE,
    lines: [
      planLine(
        'FI-SG',
        124.7,
        'fm',
        { outcome: 'assigned', quantity: 50, driverId: 'haulier2' },
        { outcome: 'accepted', quantity: 25, driverId: 'haulier1' },
      ),
      planLine('FI-IS', 58, 'rm', { outcome: 'posted' }),
    ],
  },
  {
    siteName: 'Föhrenbühl',
    outcome: 'harvested',
    startDay: -6,
    description: THINNING,
    lines: [
      planLine(
        'KI-PA',
        71.2,
        'fm',
        { outcome: 'assigned', quantity: 45, driverId: 'haulier1' },
        { outcome: 'posted', quantity: 26.2 },
      ),
      planLine('BU-ST', 14, 'pcs', { outcome: 'assigned', driverId: 'haulier3' }),
    ],
  },
  {
    siteName: 'Sulzhänge',
    outcome: 'harvested',
    startDay: -6,
    description: FINAL_FELLING,
    lines: [planLine('FI-SG', 62.4, 'fm'), planLine('TA-SG', 41.5, 'fm'), planLine('BU-IS', 38, 'rm')],
  },
  {
    siteName: 'Steinklamm',
    outcome: 'unreleased',
    startDay: -6,
    description: WINDTHROW,
    note: 'The road is too soft for trucks. I will release the piles after the next frost.',
    lines: [planLine('FI-SG', 88.1, 'fm')],
  },
  {
    siteName: 'Müllerschlag',
    outcome: 'inProgress',
    startDay: -3,
    description: THINNING,
    note: 'The hiking trail is closed and signposted.',
    lines: [planLine('FI-SG', 180, 'fm'), planLine('FI-IS', 70, 'rm')],
  },
  {
    siteName: 'Tannenhöhe',
    outcome: 'inProgress',
    startDay: -2,
    description: FINAL_FELLING,
    lines: [planLine('TA-SG', 120, 'fm')],
  },
  {
    siteName: 'Hennenkobel',
    outcome: 'inProgress',
    startDay: -2,
    description: BARK_BEETLE,
    lines: [planLine('FI-SG', 60, 'fm')],
  },
  {
    siteName: 'Bärenriegel',
    outcome: 'scheduled',
    startDay: 0,
    description: BARK_BEETLE,
    lines: [planLine('FI-SG', 90, 'fm')],
  },
  {
    siteName: 'Köhlerwiese',
    outcome: 'scheduled',
    startDay: 4,
    description: THINNING,
    lines: [planLine('KI-PA', 80, 'fm'), planLine('NH-HS', 200, 'srm')],
  },
  {
    siteName: 'Kiesberg',
    outcome: 'scheduled',
    startDay: 6,
    description: FINAL_FELLING,
    lines: [planLine('BU-ST', 50, 'fm')],
  },
  {
    siteName: 'Kohlstatt',
    outcome: 'received',
    startDay: 8,
    description: THINNING,
    lines: [planLine('FI-SG', 100, 'fm')],
  },
  {
    siteName: 'Ahornbachl',
    outcome: 'received',
    startDay: 12,
    description: WINDTHROW,
    lines: [planLine('FI-ST', 140, 'fm')],
  },
  {
    siteName: 'Moosgraben',
    outcome: 'received',
    startDay: 15,
    description: THINNING,
    lines: [planLine('BU-IS', 110, 'rm')],
  },
  {
    siteName: 'Tannenhöhe',
    outcome: 'declined',
    startDay: 10,
    description: THINNING,
    lines: [planLine('FI-IS', 150, 'rm')],
  },
  {
    siteName: 'Wolfsgrube',
    outcome: 'cancelled',
    startDay: 5,
    description: FINAL_FELLING,
    lines: [planLine('TA-SG', 70, 'fm')],
  },
  {
    siteName: 'Lindenauer Holz',
    outcome: 'scheduled',
    startDay: 3,
    description: THINNING,
    lines: [planLine('KI-PA', 60, 'fm')],
  },
];

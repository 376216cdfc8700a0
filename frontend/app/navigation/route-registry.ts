import type { ComponentType } from 'react';
import { accountRoutes } from '../account/routes';
import { dispatchRoutes } from '../dispatch/routes';
import { documentsRoutes } from '../documents/routes';
import { exchangeRoutes } from '../exchange/routes';
import { fellingRoutes } from '../felling/routes';
import { harvestRoutes } from '../harvest/routes';
import { homeRoutes } from '../home/routes';
import { mapRoutes } from '../map/routes';
import { mediaRoutes } from '../media/routes';
import { ordersRoutes } from '../orders/routes';
import { transportRoutes } from '../transport/routes';
import type { RootStackParams, TabOptions, TabParams } from './types';

const AREAS = [
  accountRoutes,
  dispatchRoutes,
  documentsRoutes,
  exchangeRoutes,
  fellingRoutes,
  harvestRoutes,
  homeRoutes,
  mapRoutes,
  mediaRoutes,
  ordersRoutes,
  transportRoutes,
];

export interface TabEntry extends TabOptions {
  name: keyof TabParams;
}

// `Object.entries` loses the link between a name and its component's props, which `AreaRoutes` has checked.
export const STACK_SCREENS = AREAS.flatMap((area) =>
  Object.entries(area.screens).map(([name, component]) => ({
    name: name as keyof RootStackParams,
    component: component as ComponentType,
  })),
);

export const TAB_SCREENS = AREAS.flatMap((area) =>
  Object.entries(area.tabs).map(([name, tab]) => ({
    name: name as keyof TabParams,
    ...(tab as TabOptions & { component: ComponentType }),
  })),
);

import type { BrowserContextOptions, Page, Request, WebError } from '@playwright/test';
import type { LatLng } from '@stammweg/domain';
import type { AppServers } from './app-servers';
import type { PagePool } from './page-pool';

export const WINDOW_SIZES = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;

/** The sizes that an acceptance check runs at, each with the end of its title. */
export const CHECK_SIZES = [
  { size: 'phone', device: 'phone' },
  { size: 'landscape', device: 'tablet' },
] as const;

type Permission = 'camera' | 'geolocation';
export const ALL_PERMISSIONS: Permission[] = ['camera', 'geolocation'];

export interface DeviceOptions {
  size?: WindowSizeName;
  locale?: string;
  colorScheme?: 'light' | 'dark';
  /** Both are granted by default. One that is not listed is denied. */
  permissions?: Permission[];
  geolocation?: LatLng;
}

const DEFAULT_OPTIONS: Required<DeviceOptions> = {
  size: 'phone',
  locale: 'en-GB',
  colorScheme: 'light',
  permissions: ALL_PERMISSIONS,
  geolocation: { lat: 49.0169, lng: 13.2353 },
};

export function buildContextOptions({ hub }: AppServers, options: DeviceOptions = {}): BrowserContextOptions {
  const { size, locale, colorScheme, geolocation } = { ...DEFAULT_OPTIONS, ...options };
  return {
    viewport: WINDOW_SIZES[size],
    locale,
    colorScheme,
    timezoneId: hub.context.settings.timeZone,
    geolocation: { latitude: geolocation.lat, longitude: geolocation.lng },
    reducedMotion: 'reduce',
  };
}

/** Opens the app in browser contexts, each with its own storage as a device has. */
export function createDeviceGroup(pagePool: PagePool, servers: AppServers) {
  const { appUrl, hub } = servers;
  const pages: Page[] = [];
  /** Uncaught errors, and requests to any host but the app and the hub. */
  const violations: string[] = [];

  function recordError(webError: WebError) {
    violations.push(`Uncaught error: ${webError.error().stack || webError.error().message}`);
  }

  function checkRequest(request: Request) {
    const { protocol, origin, href } = new URL(request.url());
    if (protocol !== 'data:' && ![appUrl, hub.url].includes(origin)) violations.push(`Request to ${href}`);
  }

  async function openDevice(options: DeviceOptions = {}) {
    const { permissions = DEFAULT_OPTIONS.permissions } = options;
    const page = await pagePool.acquirePage(buildContextOptions(servers, options));
    pages.push(page);
    page.context().on('weberror', recordError).on('request', checkRequest);
    await page.context().grantPermissions(permissions);
    await page.goto(appUrl);
    return page;
  }

  async function releaseDevices() {
    for (const page of pages.splice(0)) {
      page.context().off('weberror', recordError).off('request', checkRequest);
      await pagePool.releasePage(page, appUrl);
    }
  }

  return { openDevice, violations, releaseDevices };
}

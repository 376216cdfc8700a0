import { toPositionResult } from '@stammweg/frontend/src/device/position-fix';
import type { ScreenAdapters } from '@stammweg/frontend/src/device/screen-adapters';

export const readPosition: ScreenAdapters['readPosition'] = async ({ mayRequestPermission, timeoutMs }) => {
  const permission = await navigator.permissions.query({ name: 'geolocation' });
  if (permission.state !== 'granted' && !mayRequestPermission) return { status: 'denied' };

  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(toPositionResult(coords)),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { maximumAge: 0, timeout: timeoutMs },
    );
  });
};

import * as Location from 'expo-location';
import { toPositionResult } from '../position-fix';
import type { ScreenAdapters } from '../screen-adapters';

/** An older fix could put a pile or a photo at the previous stop. */
const MAX_FIX_AGE_MS = 30_000;

/** Resolves to null on a timeout, which expo-location does not offer, and when location services are off. */
function requestFix(timeoutMs: number, mayPrompt: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    // The default accuracy relies on Wi-Fi and cell towers, which a forest lacks.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: mayPrompt,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const readPosition: ScreenAdapters['readPosition'] = async ({ mayRequestPermission, timeoutMs }) => {
  const permission = mayRequestPermission
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const fix =
    (await requestFix(timeoutMs, mayRequestPermission)) ??
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).catch(() => null));
  return fix ? toPositionResult(fix.coords) : { status: 'unavailable' };
};

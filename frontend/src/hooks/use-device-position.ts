import { useIsFocused } from '@react-navigation/native';
import type { LatLng } from '@stammweg/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PositionResult } from '../device/screen-adapters';
import { useScreenAdapters } from '../device/screen-adapters-context';

const QUERY_KEY = ['devicePosition'];
const REFRESH_INTERVAL_MS = 20_000;
const FIX_TIMEOUT_MS = 10_000;
const EVENT_FIX_TIMEOUT_MS = 600;

interface DevicePosition {
  position: LatLng | null;
  status: PositionResult['status'] | 'pending';
  /** Asks for the location permission if it has not been decided. */
  requestPosition: () => Promise<PositionResult>;
}

/** Follows the device's position while the screen is focused. It never asks for the permission by itself. */
export function useDevicePosition(): DevicePosition {
  const { readPosition } = useScreenAdapters();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readPosition({ mayRequestPermission: false, timeoutMs: FIX_TIMEOUT_MS }),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  async function requestPosition(): Promise<PositionResult> {
    const result = await readPosition({ mayRequestPermission: true, timeoutMs: FIX_TIMEOUT_MS });
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  const position = data && 'position' in data ? data.position : null;
  return { position, status: data?.status ?? 'pending', requestPosition };
}

/** Reads the position for a status update, which goes without one rather than waiting for a fix. */
export function useReadEventPosition(): () => Promise<LatLng | undefined> {
  const { readPosition } = useScreenAdapters();
  return async () => {
    const options = { mayRequestPermission: false, timeoutMs: EVENT_FIX_TIMEOUT_MS };
    const result = await readPosition(options).catch(() => null);
    return result?.status === 'found' ? result.position : undefined;
  };
}

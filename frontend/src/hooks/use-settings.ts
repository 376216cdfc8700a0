import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { UserSettings } from '../services/settings-service';
import { useServices } from '../store/services-context';

export function useSettings(): UserSettings {
  return useStore(useServices().settings.store, ({ value }) => value);
}

export function useUpdateSettings(): (patch: Partial<UserSettings>) => void {
  const { settings } = useServices();
  return useCallback((patch) => settings.updateValue((current) => ({ ...current, ...patch })), [settings]);
}

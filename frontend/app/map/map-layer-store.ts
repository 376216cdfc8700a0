import { create } from 'zustand';
import type { MapLayer } from '../../src/device/screen-adapters';

/** The layer that the user chose last, shared by the maps of all screens. */
export const useMapLayer = create<{ layer: MapLayer; setLayer: (layer: MapLayer) => void }>((set) => ({
  layer: 'terrain',
  setLayer: (layer) => set({ layer }),
}));

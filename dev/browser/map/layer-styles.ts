import type { MapLayer } from '@stammweg/frontend/src/device/screen-adapters';
import { LINE_SURFACES, type Surface } from './landscape';

export const TILE_PIXELS = 256;

export type Rgb = readonly [number, number, number];

export interface LayerStyle {
  /** Each field takes one of these colours. */
  fields: Rgb[];
  forest: Rgb;
  lines: { surface: Surface; color: Rgb; widthPixels: number }[];
  hillShadeStrength: number;
  treeTextureStrength: number;
}

const { contour, stream, track, crossRoad, mainRoad } = LINE_SURFACES;

export const LAYER_STYLES: Record<MapLayer, LayerStyle> = {
  road: {
    fields: [[243, 241, 234]],
    forest: [205, 231, 205],
    lines: [
      { surface: stream, color: [160, 208, 236], widthPixels: 3 },
      { surface: track, color: [255, 255, 255], widthPixels: 2 },
      { surface: crossRoad, color: [203, 208, 214], widthPixels: 6 },
      { surface: crossRoad, color: [255, 255, 255], widthPixels: 4 },
      { surface: mainRoad, color: [250, 220, 140], widthPixels: 6 },
    ],
    hillShadeStrength: 0,
    treeTextureStrength: 0,
  },
  terrain: {
    fields: [[236, 226, 196]],
    forest: [190, 210, 162],
    lines: [
      { surface: contour, color: [150, 118, 74], widthPixels: 0.5 },
      { surface: stream, color: [120, 178, 220], widthPixels: 2.5 },
      { surface: crossRoad, color: [255, 255, 255], widthPixels: 2 },
      { surface: mainRoad, color: [255, 255, 255], widthPixels: 4 },
    ],
    hillShadeStrength: 0.4,
    treeTextureStrength: 0,
  },
  satellite: {
    fields: [
      [122, 138, 80],
      [160, 150, 100],
      [98, 126, 70],
      [134, 116, 86],
    ],
    forest: [40, 70, 44],
    lines: [
      { surface: stream, color: [48, 76, 88], widthPixels: 2.5 },
      { surface: track, color: [150, 144, 116], widthPixels: 1 },
      { surface: crossRoad, color: [168, 166, 156], widthPixels: 2 },
      { surface: mainRoad, color: [176, 176, 172], widthPixels: 3.5 },
    ],
    hillShadeStrength: 0.45,
    treeTextureStrength: 0.7,
  },
};

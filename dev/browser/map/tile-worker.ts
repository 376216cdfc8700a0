import type { MapLayer } from '@stammweg/frontend/src/device/screen-adapters';
import { getElevation, getForestDepth, hashCell, sampleNoise, type Surface } from './landscape';
import { LAYER_STYLES, TILE_PIXELS, type LayerStyle, type Rgb } from './layer-styles';

// A web worker, because painting a tile takes tens of milliseconds.

const SHADOW: Rgb = [10, 20, 16];
/** Surfaces are sampled on a coarse grid and interpolated, which is many times faster than sampling each pixel. */
const CELL_PIXELS = 4;
const CELL_COUNT = TILE_PIXELS / CELL_PIXELS;

export interface TileRequest {
  layer: MapLayer;
  x: number;
  y: number;
  z: number;
}

interface TileArea {
  left: number;
  top: number;
  unitsPerPixel: number;
}

/** `slopeX` and `slopeY` are the value's change per pixel. */
type PixelVisitor = (pixelIndex: number, value: number, slopeX: number, slopeY: number) => void;

/** With `isNearZeroOnly`, skips the grid cells that are far from the line where the surface is 0. */
function visitPixels(area: TileArea, surface: Surface, visit: PixelVisitor, isNearZeroOnly = false): void {
  const step = CELL_PIXELS * area.unitsPerPixel;
  const sampleRow = (row: number): number[] =>
    Array.from({ length: CELL_COUNT + 1 }, (_, column) =>
      surface(area.left + column * step, area.top + row * step),
    );

  let lowerSamples = sampleRow(0);
  for (let row = 0; row < CELL_COUNT; row++) {
    const upperSamples = lowerSamples;
    lowerSamples = sampleRow(row + 1);
    for (let column = 0; column < CELL_COUNT; column++) {
      const corner = upperSamples[column] ?? 0;
      const slopeX = ((upperSamples[column + 1] ?? 0) - corner) / CELL_PIXELS;
      const slopeY = ((lowerSamples[column] ?? 0) - corner) / CELL_PIXELS;
      if (isNearZeroOnly && Math.abs(calculateDistance(corner, slopeX, slopeY)) > 3 * CELL_PIXELS) continue;
      const cornerIndex = (row * TILE_PIXELS + column) * CELL_PIXELS;
      for (let y = 0; y < CELL_PIXELS; y++) {
        for (let x = 0; x < CELL_PIXELS; x++) {
          visit(cornerIndex + y * TILE_PIXELS + x, corner + slopeX * x + slopeY * y, slopeX, slopeY);
        }
      }
    }
  }
}

function blendPixel(pixels: Uint8ClampedArray, pixelIndex: number, color: Rgb, opacity: number): void {
  if (!(opacity > 0)) return;
  for (let channel = 0; channel < 3; channel++) {
    const current = pixels[pixelIndex * 4 + channel] ?? 0;
    pixels[pixelIndex * 4 + channel] = current + ((color[channel] ?? 0) - current) * Math.min(1, opacity);
  }
}

/** Returns the signed distance in pixels to the line where the surface is 0. */
function calculateDistance(value: number, slopeX: number, slopeY: number): number {
  return value / Math.sqrt(slopeX * slopeX + slopeY * slopeY);
}

function paintTile(area: TileArea, style: LayerStyle): ImageData {
  const pixels = new Uint8ClampedArray(TILE_PIXELS ** 2 * 4).fill(255);
  visitPixels(area, getForestDepth, (pixelIndex, depth, slopeX, slopeY) => {
    const x = area.left + (pixelIndex % TILE_PIXELS) * area.unitsPerPixel;
    const y = area.top + Math.floor(pixelIndex / TILE_PIXELS) * area.unitsPerPixel;
    const fieldHash = hashCell(Math.floor(9 * x + 4 * y), Math.floor(4.5 * y - 2 * x));
    blendPixel(pixels, pixelIndex, style.fields[Math.floor(fieldHash * style.fields.length)] ?? SHADOW, 1);
    blendPixel(pixels, pixelIndex, style.forest, calculateDistance(depth, slopeX, slopeY));
    if (depth > 0 && style.treeTextureStrength > 0) {
      const crownShade = sampleNoise(x / area.unitsPerPixel / 2.5, y / area.unitsPerPixel / 2.5);
      blendPixel(pixels, pixelIndex, SHADOW, crownShade * style.treeTextureStrength);
    }
  });
  visitPixels(area, getElevation, (pixelIndex, _elevation, slopeX, slopeY) => {
    blendPixel(
      pixels,
      pixelIndex,
      SHADOW,
      (-(slopeX + slopeY) / area.unitsPerPixel) * style.hillShadeStrength,
    );
  });
  for (const { surface, color, widthPixels } of style.lines) {
    const paintLine: PixelVisitor = (pixelIndex, value, slopeX, slopeY) => {
      const coverage = (widthPixels + 1) / 2 - Math.abs(calculateDistance(value, slopeX, slopeY));
      blendPixel(pixels, pixelIndex, color, coverage);
    };
    visitPixels(area, surface, paintLine, true);
  }
  return new ImageData(pixels, TILE_PIXELS);
}

/** The landscape repeats its scale every third zoom level, so that it is neither too fine nor too coarse at any zoom. */
function getTileArea({ x, y, z }: TileRequest): TileArea {
  const unitsPerTile = 4 / 2 ** (z % 3);
  return { left: x * unitsPerTile, top: y * unitsPerTile, unitsPerPixel: unitsPerTile / TILE_PIXELS };
}

self.onmessage = ({ data: request, ports: [replyPort] }: MessageEvent<TileRequest>): void => {
  replyPort?.postMessage(paintTile(getTileArea(request), LAYER_STYLES[request.layer]));
};

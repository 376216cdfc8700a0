import type { MapLayer } from '@stammweg/frontend/src/device/screen-adapters';
import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { TILE_PIXELS } from './layer-styles';
import type { TileRequest } from './tile-worker';

// Started with the app, because its script cannot be fetched once the browser is offline.
const tileWorker = new Worker(new URL('./tile-worker', window.location.href));

/** Draws a made-up landscape in place of map tiles, so the browser needs no tile service. */
export class BackgroundLayer extends GridLayer {
  private readonly layer: MapLayer;

  constructor(layer: MapLayer) {
    super({ tileSize: TILE_PIXELS, updateWhenZooming: false });
    this.layer = layer;
  }

  protected override createTile({ x, y, z }: Coords, done: DoneCallback): HTMLElement {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: TILE_PIXELS,
      height: TILE_PIXELS,
    });
    const { port1: resultPort, port2: replyPort } = new MessageChannel();
    resultPort.onmessage = ({ data: image }: MessageEvent<ImageData>): void => {
      resultPort.close();
      canvas.getContext('2d')?.putImageData(image, 0, 0);
      done(undefined, canvas);
    };
    tileWorker.postMessage({ layer: this.layer, x, y, z } satisfies TileRequest, [replyPort]);
    return canvas;
  }
}

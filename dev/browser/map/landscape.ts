/** One property of a made-up landscape, such as its elevation, as a function of the position. */
export type Surface = (x: number, y: number) => number;

/** Returns a repeatable value in [0, 1) for a grid cell. */
export function hashCell(column: number, row: number): number {
  const seed = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  const mixed = Math.imul(seed ^ (seed >>> 13), 1274126177);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothstep(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction * fraction * (3 - 2 * fraction);
}

/** Returns smooth value noise in [0, 1). */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const top = interpolateSmoothstep(hashCell(column, row), hashCell(column + 1, row), x - column);
  const bottom = interpolateSmoothstep(hashCell(column, row + 1), hashCell(column + 1, row + 1), x - column);
  return interpolateSmoothstep(top, bottom, y - row);
}

/** Adds three octaves, each rotated so that the noise's grid does not show. */
function sampleFractalNoise(x: number, y: number): number {
  return (
    0.62 * sampleNoise(0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x) +
    0.28 * sampleNoise(2.2 * x - 0.7 * y, 2.2 * y + 0.7 * x) +
    0.1 * sampleNoise(5 * x, 5 * y)
  );
}

/** In [0, 1). */
export function getElevation(x: number, y: number): number {
  return sampleFractalNoise(x / 2, y / 2);
}

/** Positive inside a forest, and 0 at its edge. */
export function getForestDepth(x: number, y: number): number {
  return sampleFractalNoise(x / 1.5 + 40, y / 1.5) - 0.42;
}

/** Each line runs where its surface is 0. */
export const LINE_SURFACES = {
  contour: (x, y) => Math.sin(getElevation(x, y) * 70),
  stream: (x, y) => getElevation(x, y) - 0.3,
  track: (x, y) => Math.sin(3.4 * y + 1.9 * x + 7 * sampleNoise(x / 1.2, y / 1.2)),
  crossRoad: (x, y) => Math.sin(1.1 * x - 0.4 * y + 3 * sampleNoise(x / 3, y / 2)),
  mainRoad: (x, y) => Math.sin(0.6 * y - 0.2 * x + 2 * sampleNoise(x / 3, y / 5)),
} satisfies Record<string, Surface>;

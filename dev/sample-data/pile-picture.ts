import sharp from 'sharp';

const WIDTH = 1_200;
const HEIGHT = 900;
const GROUND_Y = 700;
const SPRUCE_COUNT = 15;
const SKY_COLORS = ['#BFD9EA', '#D7DEE2', '#EBDCC3'];
const WOOD_COLORS = ['#E8C58C', '#DDB376', '#F0D4A2', '#D2A466'];

/** Returns a repeatable fraction from 0 to 1 for `index`, by the golden-ratio sequence. */
function calculateVariation(index: number): number {
  return (index * 0.618_034) % 1;
}

function drawSpruces(color: string, seed: number): string[] {
  return Array.from({ length: SPRUCE_COUNT }, (_value, index) => {
    const x = (index + calculateVariation(index + seed) - 0.5) * (WIDTH / (SPRUCE_COUNT - 1));
    const y = 20 + calculateVariation(index * 2 + seed) * 200;
    return `<path fill="${color}" d="M${x} ${y} l45 130 h-22 l55 140 h-28 l65 150 h-32 l60 280 h-286 l60 -280 h-32 l65 -150 h-28 l55 -140 h-22 z"/>`;
  });
}

function drawLog(x: number, y: number, radius: number, variation: number): string {
  const woodColor = WOOD_COLORS[Math.floor(variation * WOOD_COLORS.length)];
  const rings = [0.08, 0.3, 0.52, 0.72].map(
    (fraction) =>
      `<circle r="${radius * fraction}" fill="none" stroke="#A8793F" stroke-opacity="0.55" stroke-width="1.5"/>`,
  );
  return `<g transform="translate(${x} ${y}) rotate(${variation * 360}) scale(${0.88 + variation * 0.14})">
    <circle r="${radius}" fill="#4A3220"/><circle r="${radius * 0.88}" fill="${woodColor}"/>${rings.join('')}
    <path d="M0 0 H${radius * 0.7}" stroke="#7A5530" stroke-width="2"/></g>`;
}

function drawPile(radius: number): string[] {
  const bottomLogCount = Math.floor((WIDTH - 120) / (2 * radius));
  const rowHeight = radius * Math.sqrt(3);
  return Array.from({ length: Math.round(380 / rowHeight) }, (_row, rowIndex) => {
    const logCount = bottomLogCount - rowIndex;
    const firstX = WIDTH / 2 - (logCount - 1) * radius;
    const y = GROUND_Y + 30 - radius - rowIndex * rowHeight;
    const shadow = `<rect x="${firstX}" y="${y}" width="${WIDTH - 2 * firstX}" height="${rowIndex === 0 ? radius : rowHeight}" fill="#22160D"/>`;
    const logs = Array.from({ length: logCount }, (_log, index) =>
      drawLog(firstX + 2 * radius * index, y, radius, calculateVariation(rowIndex * 31 + index)),
    );
    return shadow + logs.join('');
  }).reverse();
}

/** Draws a log pile at a forest road as a JPEG. `variant` changes the light and the size of the logs. */
export function renderPilePicture(variant: number): Promise<Buffer> {
  const shapes = [
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="${SKY_COLORS[variant % SKY_COLORS.length]}"/>`,
    ...drawSpruces('#6E9484', variant),
    ...drawSpruces('#2C5440', variant + 7),
    `<rect y="${GROUND_Y}" width="${WIDTH}" height="${HEIGHT}" fill="#5C7038"/>`,
    `<path d="M0 790 Q600 755 ${WIDTH} 775 V${HEIGHT} H0 z" fill="#B3A78F"/>`,
    ...drawPile(50 - 12 * (variant % 3)),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

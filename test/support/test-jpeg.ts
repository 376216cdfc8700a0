import sharp from 'sharp';

export function createJpeg() {
  return sharp({ create: { width: 32, height: 24, channels: 3, background: '#2f5d3a' } })
    .jpeg()
    .toBuffer();
}

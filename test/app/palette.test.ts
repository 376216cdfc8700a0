import { STATUS_APPEARANCE } from '@stammweg/frontend/constants/appearance';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorName } from '@stammweg/frontend/constants/palette';
import { describe, expect, test } from 'vitest';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'primary', 'warning', 'success', 'danger'];
const BACKGROUNDS: ColorName[] = ['page', 'surface', 'inset', 'selection'];
const TEXT_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap((textColor) => BACKGROUNDS.map((background) => [textColor, background])),
  ['primary', 'primaryWash'],
  ['onPrimaryFill', 'primaryFill'],
  ['onDanger', 'danger'],
  ['onBrand', 'brand'],
  ['onBrandSecondary', 'brand'],
  ['onInverseSurface', 'inverseSurface'],
  ['onPhotoBackdrop', 'photoBackdrop'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (textColor, background) => {
    expect(calculateContrast(palette[textColor], palette[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(palette.tones))('the %s tone is readable', (_tone, { foreground, background }) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(BACKGROUNDS)('an input border is visible on %s', (background) => {
    expect(calculateContrast(palette.inputBorder, palette[background])).toBeGreaterThanOrEqual(
      MIN_BORDER_CONTRAST,
    );
  });
});

test('every status has its own icon', () => {
  const icons = Object.values(STATUS_APPEARANCE).map(({ icon }) => icon);
  expect(new Set(icons).size).toBe(icons.length);
});

import { expect, test } from 'vitest';
import { hubColors } from './artwork';
import { colors } from './colors';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(lightColor: string, darkColor: string): number {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

test.each([
  'text',
  'heading',
  'supporting',
  'hint',
  'accent',
  'positive',
  'caution',
  'negative',
  'water',
])('the %s color is readable on every ground', name => {
  for (const ground of [colors.page, colors.card, colors.raised, colors.deepGreen]) {
    expect(getContrast(colors[name], ground)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  }
});

test.each(Object.entries(hubColors))(
  'text is readable on the %s hub',
  (_name, { ground, accent }) => {
    for (const textColor of [colors.text, colors.supporting, accent]) {
      expect(getContrast(textColor, ground)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    }
  },
);

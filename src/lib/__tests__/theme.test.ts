import { expect, test } from 'vitest';
import { PALETTES, type Tone } from '../theme';

// As WCAG 2 defines them.
function luminanceOf(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...colours: [string, string]) {
  const [darker, lighter] = colours.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.values(PALETTES))(
  'every $scheme text colour passes 4.5:1 on every surface',
  (palette) => {
    for (const tone of [
      'main',
      'second',
      'third',
      'good',
      'middling',
      'low',
      'critical',
      'voltage',
      'health',
    ] as const) {
      for (const surface of ['page', 'card', 'raised'] as const) {
        expect(
          contrastOf(palette[tone], palette[surface]),
          `${tone} on ${surface}`,
        ).toBeGreaterThanOrEqual(4.5);
      }
    }
    for (const [tone, wash] of Object.entries(palette.wash)) {
      expect(contrastOf(palette[tone as Tone], wash), `${tone} chip`).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrastOf(palette.ink, palette.accent)).toBeGreaterThanOrEqual(4.5);
  },
);

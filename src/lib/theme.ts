type Washes = Partial<Record<Tone, string>>;

const dark = {
  scheme: 'dark' as 'dark' | 'light',
  page: '#0D0D1A',
  card: '#1A1A2E',
  raised: '#2D2D44',
  /** Rows, tiles, inputs and second buttons. Grey ones would look disabled on a light page. */
  control: '#2D2D44',
  outline: '#34344E',
  main: '#F0F0F7',
  second: '#B8B8CC',
  third: '#9C9CB4',
  accent: '#FFB020',
  ink: '#1A1200',
  good: '#4ECDC4',
  middling: '#FFB020',
  low: '#FF8A7A',
  critical: '#FF6B6B',
  voltage: '#54A0FF',
  health: '#B0A6FF',
  violet: '#6C5CE7',
  scrim: 'rgba(4, 4, 12, 0.66)',
  hazeOpacity: 0.2,
  /** The ground of a chip in that tone. */
  wash: { good: '#1F3643', middling: '#3A2F2C', low: '#3A2A39', critical: '#3A2335' } as Washes,
};

export type Palette = typeof dark;

const light: Palette = {
  ...dark,
  scheme: 'light',
  page: '#F5F5FA',
  card: '#FFFFFF',
  raised: '#EFF0FB',
  control: '#FFFFFF',
  outline: '#D8D9EA',
  main: '#14142B',
  second: '#4A4A63',
  third: '#62627A',
  good: '#096B65',
  middling: '#B54C00',
  low: '#A63D31',
  critical: '#B8232F',
  voltage: '#1B62BD',
  health: '#5A48D6',
  scrim: 'rgba(20, 20, 43, 0.45)',
  hazeOpacity: 0.18,
  wash: { good: '#DFF6F4', middling: '#FFF1D6', low: '#FFE9E5', critical: '#FFE5E5' },
};

export const PALETTES = { dark, light };

export type StatusTone = 'good' | 'middling' | 'low' | 'critical' | 'third';

/** The colours that text may have. Each passes 4.5:1 on page, card and raised; `ink` on the accent. */
export type Tone = StatusTone | 'main' | 'second' | 'voltage' | 'health' | 'ink';

/** Large fills keep the bright colours in both themes: the light theme's are dark for text's sake. */
export function fillOf(tone: Tone): string {
  return dark[tone];
}

/** The ground and edge of a row, tile, pill or second button. */
export function controlSurface({ control, outline }: Palette): {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
} {
  return { backgroundColor: control, borderColor: outline, borderWidth: 1 };
}

export const FONTS = {
  regular: 'Inter-400',
  semibold: 'Inter-600',
  bold: 'Inter-700',
  heavy: 'Inter-800',
} as const;

export const TYPE_SCALE = {
  gauge: { fontFamily: FONTS.heavy, fontSize: 44, letterSpacing: -1 },
  title: { fontFamily: FONTS.heavy, fontSize: 26, letterSpacing: -0.5 },
  figure: { fontFamily: FONTS.heavy, fontSize: 20, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.heavy, fontSize: 17, letterSpacing: -0.2 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  button: { fontFamily: FONTS.bold, fontSize: 15 },
  row: { fontFamily: FONTS.semibold, fontSize: 14 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 12 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semibold, fontSize: 11 },
} as const;

/** Body text doubles. Larger text grows only to that same size, or by 30 % if that is more. */
export function maxTextScaleOf(fontSize: number): number {
  // Four tabs share one row, and cannot wrap.
  if (fontSize === TYPE_SCALE.tab.fontSize) return 1.4;
  return Math.min(2, Math.max(1.3, (2 * TYPE_SCALE.body.fontSize) / fontSize));
}

export const SPACE = { margin: 20, card: 14, gap: 12, tight: 8, snug: 4, hair: 2 } as const;
export const RADII = { input: 10, button: 12, card: 16, sheet: 28 } as const;
export const TOUCH_SIZE = 44;

/** Centres content in a column that a tablet does not stretch. */
export const COLUMN = { width: '100%', maxWidth: 620, alignSelf: 'center' } as const;

export const MOTION_MS = { gauge: 500, pulse: 160, sheetIn: 280, sheetOut: 220 } as const;

/** Every colour in the app. Tailwind's classes (`bg-card`, `bg-danger-tint`) are made from these names. */
export const color = {
  transparent: 'transparent',
  page: '#F7F5F2',
  card: '#FFFFFF',
  inset: '#F2F1EE',
  key: '#E9E7E3',
  line: 'rgba(0, 0, 0, 0.06)',
  shade: 'rgba(0, 0, 0, 0.4)',
  night: '#1E2725',
  ink: '#1C1C1E',
  white: '#FFFFFF',
  muted: '#67676C',
  'muted-tint': '#F2F1EE',
  accent: '#0B7258',
  'accent-tint': '#E1F0EA',
  'accent-mid': '#9FD8C2',
  deal: '#B4235F',
  'deal-tint': '#FCE8F0',
  warning: '#9A4A06',
  'warning-tint': '#FDF0DA',
  info: '#1D4ED8',
  'info-tint': '#E7EEFD',
  transit: '#6D35C7',
  'transit-tint': '#F0E9FC',
  success: '#166534',
  'success-tint': '#E4F4E8',
  danger: '#A32D2D',
  'danger-tint': '#FBE9E7',
  badge: '#C93C28',
} as const;

export type ColorName = keyof typeof color;

/** A colour that has a tint to stand on. */
export type Tone = 'muted' | 'accent' | 'deal' | 'warning' | 'info' | 'transit' | 'success' | 'danger';

export const tint = (tone: Tone) => color[`${tone}-tint`];

export const radius = { card: 24, inset: 16, key: 12, full: 999 } as const;

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

// Line heights leave room for Vietnamese letters with two stacked marks.
export const typeScale = {
  hero: { fontFamily: font.heavy, fontSize: 30, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: font.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  row: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: font.regular, fontSize: 16 },
  detail: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: font.semibold, fontSize: 11, lineHeight: 15 },
} as const;

export const MOTION_MS = 200;

/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 520;

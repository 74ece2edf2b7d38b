import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { thumbnail: 12, card: 16, banner: 20, sheet: 24, button: 30 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  smallIcon: 18,
  icon: 22,
  largeIcon: 36,
  badge: 40,
  largeBadge: 88,
} as const;

export const shadows = {
  floating: '0 2px 10px rgba(4, 34, 43, 0.18)',
  sheet: '0 -2px 16px rgba(4, 34, 43, 0.14)',
} as const;

export const HEADING_FONT_FAMILY = 'Comfortaa-Bold';

export const typography = {
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 32, lineHeight: 40 },
  screenTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 28, lineHeight: 36 },
  sheetTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: HEADING_FONT_FAMILY, fontSize: 16, lineHeight: 22 },
  instruction: { fontSize: 19, lineHeight: 25, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** From this system font scale, layouts with text side by side stack it. */
export const LARGE_FONT_SCALE = 1.5;

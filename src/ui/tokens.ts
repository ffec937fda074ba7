export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 10, button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SCREEN_GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 48;
/** Keeps a single column readable on a tablet. */
export const MAX_COLUMN_WIDTH = 680;
export const ANIMATION_DURATION_MS = 200;
export const FLOATING_SHADOW = '0 6px 16px rgba(12, 15, 29, 0.28)';

export const fontFamilies = {
  regular: 'Archivo_400Regular',
  medium: 'Archivo_500Medium',
  semiBold: 'Archivo_600SemiBold',
  bold: 'Archivo_700Bold',
} as const;

// The weight is part of the family: Android ignores `fontWeight` for a font loaded at run time.
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

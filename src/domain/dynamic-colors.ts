/** The primary and neutral color roles: those that the wallpaper may replace. */
export interface BaseColors {
  background: string;
  surface: string;
  surfaceVariant: string;
  outline: string;
  controlOutline: string;
  textHigh: string;
  textMedium: string;
  textLow: string;
  primary: string;
  onPrimary: string;
}

export type ColorScheme = 'light' | 'dark';
export type DynamicColors = Record<ColorScheme, BaseColors>;

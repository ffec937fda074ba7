import type { ColorScheme } from '@/domain/dynamic-colors';

// Each status color has one meaning: info is route and information, success is done,
// warning is "check this", error is wrong or destructive.
const lightPalette = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EBEFF6',
  outline: '#DAE0EB',
  controlOutline: '#7D879C',
  textHigh: '#14172B',
  textMedium: '#48526A',
  textLow: '#5E6880',
  primary: '#171B52',
  onPrimary: '#FFFFFF',
  info: '#1457E0',
  infoContainer: '#E8F0FF',
  success: '#0A7A41',
  successContainer: '#E4F6EC',
  warning: '#A84300',
  warningContainer: '#FFF1DC',
  error: '#B42318',
  errorContainer: '#FDECEA',
  /** Text and icons on a filled status color. */
  onStatus: '#FFFFFF',
  /** expo-checkbox always draws a white mark, so this fill is dark in both palettes. */
  checkboxFill: '#0A7A41',
  scrim: '#0C0F1D80',
  snackbar: '#20253B',
  // The vehicle panel is dark in both palettes.
  panel: '#171B52',
  onPanel: '#FFFFFF',
  panelCaption: '#B9C1F0',
  panelLine: '#8F9AE0',
  panelShape: '#3A429B',
  panelSegment: '#4565E8',
  panelSuccess: '#5CCB8F',
  panelWarning: '#F2B15C',
  panelError: '#FF8F85',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

const darkPalette: Palette = {
  ...lightPalette,
  background: '#0C0F1D',
  surface: '#161A2C',
  surfaceVariant: '#20253B',
  outline: '#2B314A',
  controlOutline: '#737D99',
  textHigh: '#EEF1F9',
  textMedium: '#BFC6D9',
  textLow: '#9AA3BC',
  primary: '#B3BCFF',
  onPrimary: '#10133A',
  info: '#86B0FF',
  infoContainer: '#182747',
  success: '#5CCB8F',
  successContainer: '#12301F',
  warning: '#F2B15C',
  warningContainer: '#33250F',
  error: '#FF8F85',
  errorContainer: '#3A1A19',
  onStatus: '#0C0F1D',
  checkboxFill: '#168A4F',
  scrim: '#000000A6',
  snackbar: '#343B59',
  panel: '#1B2057',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONE_ROLES: Record<Tone, { content: ColorRole; container: ColorRole }> = {
  neutral: { content: 'textMedium', container: 'surfaceVariant' },
  info: { content: 'info', container: 'infoContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};

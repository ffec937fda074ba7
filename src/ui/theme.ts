import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook for themed styles. The style sheet is built once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByPalette = new WeakMap<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create<Styles>(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(usePalette());
  };
}

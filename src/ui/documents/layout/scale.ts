// A sheet is laid out in px at 96 per inch, and printed in rem so that the root font size scales it
// to the engine. The alternatives fail on iOS: `zoom` does not scale text there, and WebKit misplaces
// page breaks when it shrinks a wide page to fit.

export const LAYOUT_PIXELS_PER_INCH = 96;
const PX_PER_REM = 16;

export function convertPxToRem(css: string): string {
  return css.replace(/([\d.]+)px/g, (_length, value: string) => `${Number(value) / PX_PER_REM}rem`);
}

export function buildScaleRule(pixelsPerInch: number): string {
  return `html { font-size: ${(PX_PER_REM * pixelsPerInch) / LAYOUT_PIXELS_PER_INCH}px; }`;
}

import { SEGMENT_COLORS } from '@/components/vehicle/segment-colors';
import { PALETTES, TONE_ROLES, type ColorRole } from '@/ui/palette';

type RolePair = [foreground: ColorRole, background: ColorRole];

/** Relative luminance of a "#RRGGBB" color, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, coefficient, index) => {
    const channel = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + coefficient * linearChannel;
  }, 0);
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineRoles(foregrounds: ColorRole[], backgrounds: ColorRole[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): RolePair => [foreground, background]),
  );
}

const tones = Object.values(TONE_ROLES);

const TEXT_PAIRS: RolePair[] = [
  ...combineRoles(
    ['textHigh', 'textMedium', 'textLow'],
    ['background', 'surface', ...tones.map((tone) => tone.container)],
  ),
  ...tones.flatMap(({ content, container }) =>
    combineRoles([content], [container, 'background', 'surface']),
  ),
  ...combineRoles(['onPanel', 'panelCaption'], ['panel', 'snackbar']),
  ...combineRoles(['onStatus'], ['info', 'error']),
  ...Object.values(SEGMENT_COLORS).map(({ label, fill }): RolePair => [label, fill ?? 'panel']),
  ['onPrimary', 'primary'],
];

const GRAPHIC_PAIRS: RolePair[] = [
  ...combineRoles(['controlOutline', 'checkboxFill'], ['background', 'surface', 'infoContainer']),
  ...combineRoles(
    ['panelLine', 'panelSegment', 'panelSuccess', 'panelWarning', 'panelError'],
    ['panel'],
  ),
  ['onPanel', 'checkboxFill'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  const listPairsBelow = (pairs: RolePair[], minContrast: number) =>
    pairs.filter(
      ([foreground, background]) =>
        calculateContrast(palette[foreground], palette[background]) < minContrast,
    );

  it('gives text a contrast of at least 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it('gives controls and diagram shapes a contrast of at least 3', () => {
    expect(listPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });
});

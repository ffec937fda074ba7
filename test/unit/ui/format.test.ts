import { formatLoadingReason } from '@/ui/format/cargo';
import { formatRelativeDate } from '@/ui/format/dates';
import { formatDimensions, formatWeight } from '@/ui/format/measures';
import { buildThreeStopPlan, getItem, getStop } from '@test/support/builders';

it.each([
  [{ unitWeightKg: 60, quantity: 2 }, 'Stop 3 of 3 · 120 kg · not fragile'],
  [{ unitWeightKg: 50, fragile: true }, 'Stop 3 of 3 · 50 kg · fragile – loaded later'],
  [{ unitWeightKg: null }, 'Stop 3 of 3 · no weight · not fragile'],
  [{ unitWeightKg: 0 }, 'Stop 3 of 3 · 0 kg · not fragile'],
])('explains %j as "%s"', (fields, expectedReason) => {
  const record = buildThreeStopPlan({}, { C: fields });
  const entry = { item: getItem(record, 'Box C'), stop: getStop(record, 'C') };

  expect(formatLoadingReason(entry, 3, 'metric')).toBe(expectedReason);
});

it('does not round a small weight to 0', () => {
  expect(formatWeight(0.0025, 'metric')).toBe('0.0025 kg');
});

it('shows a dash for an unknown dimension', () => {
  expect(formatDimensions({ lengthCm: 25.4, widthCm: null, heightCm: 5.08 }, 'imperial')).toBe(
    '10 × – × 2 in',
  );
});

it.each([
  [new Date(2027, 2, 1, 6, 40), /^today, 6:40\sAM$/],
  [new Date(2027, 1, 28, 23, 59), /^yesterday$/],
  [new Date(2027, 0, 4), /^Jan 4$/],
  [new Date(2026, 2, 1), /^Mar 1, 2026$/],
])('formats %j relative to 1 March 2027', (date, expectedPattern) => {
  expect(formatRelativeDate(date, new Date(2027, 2, 1))).toMatch(expectedPattern);
});

export type DecimalSeparator = '.' | ',';

export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; values: [number, number] }
  | { status: 'invalid' };

// Groups: sign, integer part with optional thousands separators, fraction.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([+-]?)([1-9]\d{0,2}(?:[,\s'’]\d{3})+|\d*)(?:\.(\d*))?$/,
  ',': /^([+-]?)([1-9]\d{0,2}(?:[.\s'’]\d{3})+|\d*)(?:,(\d*))?$/,
};

// Constructing an Intl object is slow on Android, so each is created once.
const twoDecimalsFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });
const fractionFormat = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 3 });

/** Returns null when `text` is not a number written with `decimalSeparator`. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(text.trim());
  if (!match) return null;
  const [, sign = '', integerPart = '', fraction = ''] = match;
  if (integerPart === '' && fraction === '') return null;
  return Number(`${sign}0${integerPart.replace(/\D/g, '')}.${fraction}`);
}

/** Accepts either decimal separator. "1,250" is ambiguous, because each gives another value. */
export function parseNumber(text: string): ParsedNumber {
  const pointValue = parseDecimal(text, '.');
  const commaValue = parseDecimal(text, ',');
  if (pointValue !== null && commaValue !== null && pointValue !== commaValue) {
    return { status: 'ambiguous', values: [pointValue, commaValue] };
  }
  const value = pointValue ?? commaValue;
  return value === null ? { status: 'invalid' } : { status: 'valid', value };
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Formats in the device locale. A value below 1 keeps three digits, so 0.0025 is not shown as 0. */
export function formatNumber(value: number): string {
  return (value > 0 && value < 1 ? fractionFormat : twoDecimalsFormat).format(value);
}

/** Formats for an editable field: rounded like `formatNumber`, in ASCII digits, without grouping. */
export function formatNumberInput(value: number): string {
  const roundedValue = value < 1 ? Number(value.toPrecision(3)) : roundToDecimals(value, 2);
  const decimalSeparator = formatNumber(1.5).includes(',') ? ',' : '.';
  return String(roundedValue).replace('.', decimalSeparator);
}

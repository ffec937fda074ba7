import { escape } from 'es-toolkit/string';

/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | false | null | Markup | Interpolation[];

function serializeValue(value: Interpolation): string {
  if (value === false || value === null) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.source : escape(String(value));
}

/** Template tag that escapes every interpolated string. False and null insert nothing. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

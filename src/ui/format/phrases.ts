import { formatNumber } from '@/domain/numbers';

/** "1 stop", "5 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the present parts of a detail line with middle dots. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatProgress(doneCount: number, totalCount: number, participle: string): string {
  return `${doneCount} of ${totalCount} ${participle}`;
}

export const SETTINGS_KEY = 'settings';
export const PLAN_INDEX_KEY = 'plans:index';
export const JOURNAL_KEY = 'journal';

// Each prefix is followed by a plan id.
export const PLAN_PREFIX = 'plan:';
export const SUMMARY_PREFIX = 'summary:';
export const SNAPSHOT_PREFIX = 'journal:';

export function extractPlanIds(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

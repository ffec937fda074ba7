import * as v from 'valibot';

import { UNIT_SYSTEMS } from './units';

export const SORT_KEYS = ['updated', 'created', 'name', 'weight'] as const;

// Each field falls back separately, so one invalid value does not reset the others.
export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(['light', 'dark', 'system']), 'system'),
  dynamicColor: v.fallback(v.boolean(), false),
  unitSystem: v.fallback(v.picklist(UNIT_SYSTEMS), 'metric'),
  sortKey: v.fallback(v.picklist(SORT_KEYS), 'updated'),
  sortDir: v.fallback(v.picklist(['asc', 'desc']), 'desc'),
  showArchived: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type SortKey = Settings['sortKey'];
export type SortDirection = Settings['sortDir'];

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);

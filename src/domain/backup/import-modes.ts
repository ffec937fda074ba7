import { setPlanFields } from '@/domain/edits/plan-edits';
import type { EditContext, PlanRecord } from '@/domain/model';
import { appendNameSuffix, reassignIds } from '@/domain/plan-copies';

/**
 * What happens to a stored plan that has the id of an imported one. `merge` keeps it and gives the
 * imported plan new ids. `update` overwrites it and keeps an archived copy. `replace` overwrites it
 * and removes every other plan.
 */
export type ImportMode = 'merge' | 'update' | 'replace';

/** Keeps every tick, problem and timestamp of `record` under new ids. */
export function createArchivedCopy(record: PlanRecord, context: EditContext): PlanRecord {
  return setPlanFields(reassignIds(record, context), {
    name: appendNameSuffix(record.plan.name, 'before update'),
    pinned: false,
    archived: true,
  });
}

import { sumBy } from 'es-toolkit/math';

import type { ImportPreview } from '@/application/backup/preview-import';
import type { Confirmation } from '@/components/overlays/confirmation';
import type { ImportMode } from '@/domain/backup/import-modes';
import type { LocalMarks } from '@/domain/backup/local-marks';
import type { BackupMessage } from '@/ui/backup-messages';
import { formatCount } from '@/ui/format/phrases';

export function buildReplaceConfirmation({
  backup,
  storedIds,
  unreadableCount,
}: ImportPreview): Confirmation {
  const importedPlans = formatCount(backup.plans.length, 'plan');
  const unreadableNote =
    unreadableCount > 0 ? `, including ${unreadableCount} that could not be read,` : '';
  const hasStoredPlans = storedIds.size > 0;
  return {
    title: 'Replace all plans?',
    message: hasStoredPlans
      ? `This deletes ${formatCount(storedIds.size, 'plan')} from this phone${unreadableNote} and imports ${importedPlans} from the file. It cannot be undone.`
      : `This imports ${importedPlans} from the file. The phone has none to delete.`,
    confirmLabel: 'Replace all',
    destructive: hasStoredPlans,
  };
}

/** Explains Merge and Replace all for the plans that the phone has. */
export function describeChoices({ storedIds, conflictCount }: ImportPreview): BackupMessage {
  if (storedIds.size === 0) {
    return { title: 'This phone has no plans yet', message: 'Merge and Replace all do the same.' };
  }
  const replaceEffect = 'Replace all deletes every plan on this phone first.';
  if (conflictCount === 0) {
    return { title: 'Merge adds to your plans', message: replaceEffect };
  }
  return {
    title: `${formatCount(conflictCount, 'plan is', 'plans are')} already on this phone`,
    message: `Merge keeps both versions. ${replaceEffect}`,
  };
}

/** "The file lacks 4 ticks and 1 problem". */
export function describeLocalMarks(localMarks: readonly LocalMarks[]): string {
  if (localMarks.length === 0) return 'Updating loses no ticks or problems';
  const tickCount = sumBy(localMarks, ({ ticks }) => ticks.length);
  const problemCount = localMarks.filter(({ hasProblem }) => hasProblem).length;
  const counts = [
    tickCount > 0 && formatCount(tickCount, 'tick'),
    problemCount > 0 && formatCount(problemCount, 'problem'),
  ];
  return `The file lacks ${counts.filter(Boolean).join(' and ')}`;
}

export function describeResult(preview: ImportPreview, mode: ImportMode): BackupMessage {
  if (mode === 'update') {
    return {
      title: 'Plan updated',
      message:
        'The previous version is kept as an archived copy, with “(before update)” after its name.',
    };
  }
  const { plans } = preview.backup;
  const archivedCount = plans.filter(({ plan }) => plan.archived).length;
  const archivedHint =
    archivedCount > 0
      ? ` ${formatCount(archivedCount, 'plan is', 'plans are')} archived: turn on Archived in the plan list.`
      : '';
  return {
    title: `${formatCount(plans.length, 'plan')} imported`,
    message: describeEffect(preview, mode) + archivedHint,
  };
}

function describeEffect({ storedIds, conflictCount }: ImportPreview, mode: ImportMode): string {
  if (mode === 'replace' || storedIds.size === 0) return 'This phone now matches the backup.';
  if (conflictCount === 0) return 'Your other plans are unchanged.';
  return `${formatCount(conflictCount, 'plan was', 'plans were')} already here, so you now have both versions.`;
}

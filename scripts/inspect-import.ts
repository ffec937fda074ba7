import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { readBackupFile } from '@/application/backup/read-backup-file';
import type { PickedFile } from '@/application/file-service';
import { readSheetFile } from '@/application/route-sheet/read-sheet-source';
import { reviewSheet } from '@/application/route-sheet/review-sheet';
import { sortByLoadIndex } from '@/domain/loading-order';
import type { EditContext, PlanRecord } from '@/domain/model';
import { roundToDecimals } from '@/domain/numbers';
import { summarizePlan } from '@/domain/plan-summary';
import { createDraftRecord } from '@/domain/route-sheet/drafts/draft-records';
import { SheetError } from '@/domain/route-sheet/sheet-error';
import { listRowsWithStatus } from '@/domain/route-sheet/sheet-review';
import { suggestSelection } from '@/domain/route-sheet/sheet-selection';
import { describeSheetError } from '@/screens/route-sheet-import/refusal-messages';
import {
  describeOtherWorksheets,
  describeQuestion,
  describeRowIssue,
  describeSkippedRow,
  describeWarning,
  formatColumnTitles,
} from '@/screens/route-sheet-import/review-messages';
import { describeBackupError } from '@/ui/backup-messages';

interface ImportReport {
  plans: {
    name: string;
    stopCount: number;
    itemCount: number;
    totalWeightKg: number;
    loadingOrder: string[];
  }[];
  ambiguities: { kind: string; title: string; message: string }[];
  validationErrors: { rowNumber: number; column: string | null; message: string }[];
  skippedRows: { rowNumber: number; reason: string | null; message: string }[];
}

/** Ids ascend, so that items which tie on every other sort key print in the same order each time. */
function createEditContext(): EditContext {
  let idCount = 0;
  return {
    generateId: () => String((idCount += 1)).padStart(8, '0'),
    getCurrentTime: () => new Date(),
  };
}

function describePlan(record: PlanRecord): ImportReport['plans'][number] {
  const { name, stopCount, itemCount, totalWeightKg } = summarizePlan(record);
  const loadingOrder = sortByLoadIndex(record.cargo).map((item) => item.label);
  return {
    name,
    stopCount,
    itemCount,
    totalWeightKg: roundToDecimals(totalWeightKg, 3),
    loadingOrder,
  };
}

async function inspectBackup(file: PickedFile): Promise<ImportReport> {
  const { plans } = await readBackupFile(file);
  return { plans: plans.map(describePlan), ambiguities: [], validationErrors: [], skippedRows: [] };
}

async function inspectRouteSheet(file: PickedFile): Promise<ImportReport> {
  const { tables, planName } = await readSheetFile(file);
  const selection = suggestSelection(tables, []);
  const review = await reviewSheet(selection, { planName, unitSystem: 'metric' });
  const context = createEditContext();
  return {
    plans: review.drafts.map((draft) => describePlan(createDraftRecord(draft, context))),
    ambiguities: [
      ...review.questions.map((question) => ({
        kind: question.kind,
        ...describeQuestion(question),
      })),
      ...review.warnings.map((warning) => ({ kind: warning.kind, ...describeWarning(warning) })),
      ...(tables.length > 1
        ? [{ kind: 'worksheet', ...describeOtherWorksheets(tables, selection.table) }]
        : []),
    ],
    validationErrors: listRowsWithStatus(review, 'invalid').flatMap(({ row, issues }) =>
      issues.map((issue) => ({
        rowNumber: row.rowNumber,
        column: issue.field && formatColumnTitles(review.layout, issue.field),
        message: describeRowIssue(row, issue, review.layout),
      })),
    ),
    skippedRows: listRowsWithStatus(review, 'skipped').map((skippedRow) => ({
      rowNumber: skippedRow.row.rowNumber,
      reason: skippedRow.skipReason,
      message: describeSkippedRow(skippedRow),
    })),
  };
}

async function inspectFile(filePath: string): Promise<ImportReport> {
  const file: PickedFile = {
    name: path.basename(filePath),
    sizeBytes: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
    discard: () => undefined,
  };
  if (/\.json$/i.test(file.name)) return inspectBackup(file);
  return inspectRouteSheet(file).catch((error: unknown) => {
    if (error instanceof SheetError && error.code === 'backup-file') return inspectBackup(file);
    throw error;
  });
}

async function runCommand(fileArgument: string | undefined): Promise<void> {
  if (fileArgument === undefined) {
    console.error('Usage: npm run -s inspect:import -- FILE');
    process.exitCode = 2;
    return;
  }
  try {
    // npm runs a script in the project root, and passes the caller's directory in INIT_CWD.
    const report = await inspectFile(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
    console.log(JSON.stringify(report, null, 2));
  } catch (error) {
    const { title, message } =
      error instanceof SheetError ? describeSheetError(error) : describeBackupError(error);
    console.error(`${title}. ${message}`);
    process.exitCode = 1;
  }
}

void runCommand(process.argv[2]);

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Application } from '@/application/application';
import { mapInBatches, scaleProgress, yieldToEventLoop } from '@/application/batches';
import { readChoiceHistory, rememberChoices } from '@/database/sheet-choices-repository';
import type { PlanChange, PlanRecord } from '@/domain/model';
import { appendDraft, createDraftRecord } from '@/domain/route-sheet/drafts/draft-records';
import type { PlanDraft } from '@/domain/route-sheet/drafts/plan-drafts';
import { buildHeaderSignature } from '@/domain/route-sheet/headers/header-row';
import type {
  RememberedChoices,
  RowEdit,
  SheetChoices,
  SheetSelection,
} from '@/domain/route-sheet/sheet-choices';
import type { SheetReview } from '@/domain/route-sheet/sheet-review';
import {
  selectHeaderRow,
  selectTable,
  suggestSelection,
} from '@/domain/route-sheet/sheet-selection';
import type { SheetRow, SheetTable } from '@/domain/route-sheet/tables/sheet-table';

import { readPastedText, readSheetFile, type SheetSource } from './read-sheet-source';
import { reviewSheet } from './review-sheet';

export interface OpenSheet {
  source: SheetSource;
  review: SheetReview;
}

interface SheetImportState {
  sheet: OpenSheet | null;
  /** The completed fraction of the read or review that is running, if any. */
  progress: number | null;
}

/** The share of the progress bar that parsing a source takes. Its review takes the rest. */
const PARSE_PROGRESS_SHARE = 0.5;

/** One visit to the import screen. It writes nothing before `createPlans` or `appendToPlan`. */
export class SheetImportStore {
  readonly state: StoreApi<SheetImportState> = createStore<SheetImportState>(() => ({
    sheet: null,
    progress: null,
  }));

  private readonly application: Application;
  private history: readonly RememberedChoices[] = [];
  /** The latest selection. It is ahead of the published review while that is recomputed. */
  private selection: SheetSelection | null = null;

  constructor(application: Application) {
    this.application = application;
  }

  /** Does nothing when the user cancels the picker. */
  async openFile(): Promise<void> {
    const file = await this.application.services.files.pickFile();
    if (!file) return;
    const onProgress = scaleProgress(this.setProgress, 0, PARSE_PROGRESS_SHARE);
    await this.openSource(() => readSheetFile(file, onProgress));
  }

  openText(text: string, planName: string): Promise<void> {
    return this.openSource(async () => readPastedText(text, planName));
  }

  closeSheet(): void {
    this.selection = null;
    this.state.setState({ sheet: null, progress: null });
  }

  setTable(table: SheetTable): void {
    this.changeSelection(() => selectTable(table, this.history));
  }

  setHeaderRow(headerRow: SheetRow | null): void {
    this.changeSelection(({ table }) => selectHeaderRow(table, headerRow, this.history));
  }

  updateChoices(changes: Partial<SheetChoices>): void {
    this.changeSelection((selection) => ({
      ...selection,
      choices: { ...selection.choices, ...changes },
    }));
  }

  /** Null withdraws the earlier edit of each row. */
  editRows(rowNumbers: readonly number[], edit: RowEdit | null): void {
    this.changeSelection((selection) => {
      const rowEdits = new Map(selection.rowEdits);
      for (const rowNumber of rowNumbers) {
        if (edit) rowEdits.set(rowNumber, edit);
        else rowEdits.delete(rowNumber);
      }
      return { ...selection, rowEdits };
    });
  }

  /** Writes all of `drafts` as new plans, or none. */
  async createPlans(drafts: readonly PlanDraft[]): Promise<PlanRecord[]> {
    const { services, planStore } = this.application;
    const createRecord = (draft: PlanDraft): PlanRecord => createDraftRecord(draft, services);
    try {
      const records = await mapInBatches(drafts, 1, createRecord, this.setProgress);
      await planStore.importPlans(records, { replaceAll: false });
      await this.saveChoices();
      return records;
    } finally {
      this.setProgress(null);
    }
  }

  async appendToPlan(planId: string, draft: PlanDraft): Promise<PlanChange> {
    const change = await this.application.planStore.updatePlan(planId, (record, context) =>
      appendDraft(record, draft, context),
    );
    await this.saveChoices();
    return change;
  }

  private readonly setProgress = (progress: number | null): void =>
    this.state.setState({ progress });

  private async openSource(readSource: () => Promise<SheetSource>): Promise<void> {
    this.setProgress(0);
    try {
      // Lets the progress bar appear before the parser blocks the thread.
      await yieldToEventLoop();
      const source = await readSource();
      this.history = await readChoiceHistory(this.application.services);
      await this.publishReview(
        source,
        suggestSelection(source.tables, this.history),
        PARSE_PROGRESS_SHARE,
      );
    } finally {
      this.setProgress(null);
    }
  }

  private changeSelection(change: (selection: SheetSelection) => SheetSelection): void {
    const { sheet } = this.state.getState();
    if (sheet && this.selection) void this.publishReview(sheet.source, change(this.selection), 0);
  }

  /** Publishes nothing once a later selection has replaced `selection`. */
  private async publishReview(
    source: SheetSource,
    selection: SheetSelection,
    initialProgress: number,
  ): Promise<void> {
    this.selection = selection;
    const publishProgress = (progress: number): void => {
      if (this.selection === selection && progress < 1) this.setProgress(progress);
    };
    const review = await reviewSheet(selection, {
      planName: source.planName,
      unitSystem: this.application.settingsStore.state.getState().settings.unitSystem,
      onProgress: scaleProgress(publishProgress, initialProgress, 1),
    });
    if (this.selection === selection)
      this.state.setState({ sheet: { source, review }, progress: null });
  }

  /** Never rejects: the plans are already stored. */
  private async saveChoices(): Promise<void> {
    if (!this.selection?.headerRow) return;
    const { services } = this.application;
    const { table, headerRow, choices } = this.selection;
    const entry = {
      headerSignature: buildHeaderSignature(headerRow),
      tableName: table.name,
      choices,
    };
    await rememberChoices(services, entry).catch((error: unknown) =>
      services.logError('Failed to store the route sheet choices', error),
    );
  }
}

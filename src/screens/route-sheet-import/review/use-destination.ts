import { useState } from 'react';

import type { PlanRecord } from '@/domain/model';
import { canAppendDraft } from '@/domain/route-sheet/drafts/draft-records';
import type { PlanDraft } from '@/domain/route-sheet/drafts/plan-drafts';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { useTargetPlan } from '@/screens/route-sheet-import/use-target-plan';

/** Where the import goes: into the plan that it was opened from, or into new plans. */
export interface Destination {
  /** The drafts that would be written. */
  drafts: readonly PlanDraft[];
  /** Null when `drafts` become new plans. */
  addition: { record: PlanRecord; draft: PlanDraft } | null;
  /** The drafts that fit into the open plan. */
  appendableDrafts: readonly PlanDraft[];
  /** Null chooses new plans. */
  selectDraft: (draft: PlanDraft | null) => void;
}

export function useDestination(): Destination {
  const { drafts } = useReview().review;
  const record = useTargetPlan();
  // A name, because every review has new drafts. Undefined until the user chooses.
  const [chosenName, setChosenName] = useState<string | null>();

  const appendableDrafts = record ? drafts.filter((draft) => canAppendDraft(record, draft)) : [];
  // Of several drafts, none is added unasked, because the others would be left out.
  const draft = appendableDrafts.find(({ name }) =>
    chosenName === undefined ? drafts.length === 1 : name === chosenName,
  );
  return {
    drafts: draft ? [draft] : drafts,
    addition: record && draft ? { record, draft } : null,
    appendableDrafts,
    selectDraft: (chosenDraft) => setChosenName(chosenDraft?.name ?? null),
  };
}

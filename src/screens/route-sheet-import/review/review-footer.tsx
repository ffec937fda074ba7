import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { navigateBack } from '@/components/layout/header';
import { Notice } from '@/components/notice';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { ProgressBar } from '@/components/progress-bar';
import { listRowsWithStatus } from '@/domain/route-sheet/sheet-review';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { describeQuestion } from '@/screens/route-sheet-import/review-messages';
import { switchToPlan } from '@/screens/shared/plan-routes';
import { SaveErrorNotice } from '@/screens/shared/save-error-notice';
import { describeOrderChange } from '@/screens/shared/use-plan-edits';
import { describeSaveError } from '@/ui/error-messages';
import { announceAction } from '@/ui/feedback';
import { formatCount } from '@/ui/format/phrases';

import type { Destination } from './use-destination';

function getButtonLabel({ drafts, addition }: Destination): string {
  if (addition) return 'Add to plan';
  return drafts.length > 1 ? `Create ${formatCount(drafts.length, 'plan')}` : 'Create plan';
}

interface ReviewFooterProps {
  destination: Destination;
  isTapGuarded: boolean;
  onShowQuestions: () => void;
  onShowProblems: () => void;
  leaveScreen: (navigate: () => void) => void;
}

/** The confirming button. While something is unresolved, it leads there and writes nothing. */
export function ReviewFooter({
  destination,
  isTapGuarded,
  onShowQuestions,
  onShowProblems,
  leaveScreen,
}: ReviewFooterProps): ReactElement {
  const { review, store } = useReview();
  const progress = useStore(store.state, (state) => state.progress);
  const showSnackbar = useSnackbar();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  // Stays set after a successful write, because the screen takes taps until it has closed.
  const isWritingRef = useRef(false);
  const openQuestion = review.questions.find((question) => !question.isAnswered);

  async function appendToPlan({
    record,
    draft,
  }: NonNullable<Destination['addition']>): Promise<void> {
    const change = await store.appendToPlan(record.plan.id, draft);
    const stops = formatCount(change.after.stops.length - change.before.stops.length, 'stop');
    const items = formatCount(change.after.cargo.length - change.before.cargo.length, 'item');
    showSnackbar({ text: `Added ${stops} and ${items}`, detail: describeOrderChange(change) });
    leaveScreen(navigateBack);
  }

  async function createPlans(): Promise<void> {
    const records = await store.createPlans(destination.drafts);
    const [record] = records;
    if (record && records.length === 1) {
      leaveScreen(() =>
        switchToPlan(record.plan.id, record.cargo.length > 0 ? 'loading' : 'stops'),
      );
    } else {
      showSnackbar({ text: `Created ${formatCount(records.length, 'plan')}` });
      leaveScreen(() => router.dismissTo('/'));
    }
  }

  function submitImport(): void {
    setHasSubmitted(true);
    if (openQuestion) {
      announceAction(describeQuestion(openQuestion).title);
      onShowQuestions();
    } else if (listRowsWithStatus(review, 'invalid').length > 0) {
      onShowProblems();
    } else if (!isWritingRef.current) {
      isWritingRef.current = true;
      setSaveError(null);
      const write = destination.addition ? appendToPlan(destination.addition) : createPlans();
      write.catch((error: unknown) => {
        isWritingRef.current = false;
        setSaveError(describeSaveError(error));
      });
    }
  }

  return (
    <>
      {progress !== null && <ProgressBar label="Importing the route" value={progress} max={1} />}
      {hasSubmitted && openQuestion && (
        <Notice tone="warning" title="Answer the question above first" />
      )}
      <SaveErrorNotice message={saveError} />
      <Button
        label={getButtonLabel(destination)}
        disabled={isTapGuarded || progress !== null || destination.drafts.length === 0}
        onPress={submitImport}
      />
    </>
  );
}

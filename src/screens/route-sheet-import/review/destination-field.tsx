import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { MAX_ITEM_COUNT, MAX_STOP_COUNT } from '@/domain/limits';
import type { PlanDraft } from '@/domain/route-sheet/drafts/plan-drafts';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { useTargetPlan } from '@/screens/route-sheet-import/use-target-plan';
import { formatCount } from '@/ui/format/phrases';

import { OptionRow } from './option-row';
import type { Destination } from './use-destination';

/** Chooses between the open plan and new plans. Without an open plan there is nothing to choose. */
export function DestinationField({
  destination,
}: {
  destination: Destination;
}): ReactElement | null {
  const { drafts } = useReview().review;
  const planName = useTargetPlan()?.plan.name;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (planName === undefined || drafts.length === 0) return null;

  if (destination.appendableDrafts.length === 0) {
    return (
      <Notice
        tone="warning"
        title="This does not fit into the open plan"
        message={`A plan holds ${MAX_STOP_COUNT} stops and ${MAX_ITEM_COUNT} items, so “${planName}” stays as it is.`}
      />
    );
  }

  const describeChoice = (draft: PlanDraft | null): { title: string; description: string } => {
    if (!draft) {
      return {
        title: formatCount(drafts.length, 'new plan'),
        description: 'The open plan stays as it is',
      };
    }
    const title = drafts.length > 1 ? `${planName}, only “${draft.name}”` : planName;
    return { title, description: 'New stops go after its last stop' };
  };
  const selectedDraft = destination.addition?.draft ?? null;
  const { title, description } = describeChoice(selectedDraft);
  return (
    <>
      <OptionRow
        isFirst
        isLast
        label="Add to"
        value={title}
        detail={description}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ChoiceSheet
          title="Add the stops to"
          choices={[...destination.appendableDrafts, null].map((value) => ({
            value,
            ...describeChoice(value),
          }))}
          selectedValue={selectedDraft}
          onSelect={destination.selectDraft}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

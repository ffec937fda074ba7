import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Package from 'lucide-react-native/icons/package';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { reassignStopCargo } from '@/domain/edits/cargo-edits';
import { deleteStop } from '@/domain/edits/stop-edits';
import type { Stop } from '@/domain/model';
import { useApplication } from '@/hooks/use-application';
import { usePlan } from '@/hooks/use-plan';
import type { EditorActions } from '@/screens/shared/forms/use-editor';
import { StopPickerSheet } from '@/screens/shared/stop-picker-sheet';
import { describeOrderChange, usePlanEdits } from '@/screens/shared/use-plan-edits';
import { ERROR_MESSAGES } from '@/ui/error-messages';
import { formatCount } from '@/ui/format/phrases';

interface StopDeletionProps {
  stop: Stop;
  editor: EditorActions;
}

/** The delete button of a stop, and what blocks it. */
export function StopDeletion({ stop, editor }: StopDeletionProps): ReactElement {
  const { planStore } = useApplication();
  const { plan, stops, cargo } = usePlan();
  const { offerUndo } = usePlanEdits();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const itemCount = cargo.filter((item) => item.stopId === stop.id).length;
  const otherStops = stops.filter(({ id }) => id !== stop.id);

  async function moveCargo(targetStop: Stop): Promise<void> {
    const change = await planStore.updatePlan(plan.id, (record) =>
      reassignStopCargo(record, stop.id, targetStop.id),
    );
    offerUndo(change, `Cargo moved to ${targetStop.name}`, describeOrderChange(change));
  }

  async function deleteAndClose(): Promise<void> {
    const change = await planStore.updatePlan(plan.id, (record) => deleteStop(record, stop.id));
    offerUndo(change, `Deleted ${stop.name}`);
    editor.closeEditor();
  }

  return (
    <>
      {itemCount > 0 && (
        <Notice
          tone="neutral"
          icon={Package}
          title={`${formatCount(itemCount, 'item')} at this stop`}
          message={`It cannot be deleted yet. ${ERROR_MESSAGES['stop-has-cargo']}`}
        />
      )}
      {itemCount > 0 && otherStops.length > 0 && (
        <Button
          variant="secondary"
          icon={ArrowRightLeft}
          label="Move cargo to another stop"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <Button
        variant="destructiveText"
        icon={Trash}
        label="Delete stop"
        disabled={itemCount > 0}
        onPress={() => editor.runWrite(deleteAndClose)}
      />
      {isPickerOpen && (
        <StopPickerSheet
          title={`Move ${formatCount(itemCount, 'item')} to`}
          stops={otherStops}
          onSelect={(targetStop) => editor.runWrite(() => moveCargo(targetStop))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

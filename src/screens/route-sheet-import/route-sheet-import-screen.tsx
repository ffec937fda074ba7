import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SheetImportStore } from '@/application/route-sheet/sheet-import-store';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { LoadingState } from '@/components/loading-state';
import { useConfirmation } from '@/components/overlays/confirmation';
import { hasCorrections } from '@/domain/route-sheet/sheet-choices';
import { useApplication } from '@/hooks/use-application';
import { DISCARD_CONFIRMATION } from '@/screens/shared/forms/use-editor';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { useLeaveGuard } from '@/screens/shared/use-leave-guard';
import { formatDateTime } from '@/ui/format/dates';

import { FlaggedRowsStep, type RowListKind } from './flagged-rows/flagged-rows-step';
import { describeSheetError, type TitledMessage } from './refusal-messages';
import { ReviewStep } from './review/review-step';
import { ReviewContext } from './review-context';
import { PasteStep } from './source/paste-step';
import { SourceStep } from './source/source-step';
import { useTapGuard } from './use-tap-guard';

/** The steps share one route, because none of them can be opened without the one before it. */
export function RouteSheetImportScreen(): ReactElement {
  const application = useApplication();
  const requestConfirmation = useConfirmation();
  const runExclusively = useExclusiveRunner();
  const [store] = useState(() => new SheetImportStore(application));
  const { sheet, progress } = useStore(store.state);
  // Null until the user chooses to paste.
  const [pastedText, setPastedText] = useState<string | null>(null);
  const [rowListKind, setRowListKind] = useState<RowListKind | null>(null);
  const [refusal, setRefusal] = useState<TitledMessage | null>(null);
  // "Create plan" takes the position of the previous step's button, and must not get its second tap.
  const [isTapGuarded, activateTapGuard] = useTapGuard();

  function openSource(read: () => Promise<void>): void {
    void runExclusively(() => {
      setRefusal(null);
      return read().catch((error: unknown) => setRefusal(describeSheetError(error)));
    });
  }

  function changePastedText(text: string | null): void {
    setRefusal(null);
    setPastedText(text);
  }

  function reviewPastedText(text: string): void {
    const planName = `Route ${formatDateTime(application.services.getCurrentTime())}`;
    activateTapGuard();
    openSource(() => store.openText(text, planName));
  }

  function closeRowList(): void {
    activateTapGuard();
    setRowListKind(null);
  }

  async function openPreviousStep(): Promise<void> {
    if (rowListKind) {
      setRowListKind(null);
    } else if (sheet) {
      const isDirty = hasCorrections(sheet.review.layout.selection);
      if (!isDirty || (await requestConfirmation(DISCARD_CONFIRMATION))) store.closeSheet();
    } else if (!pastedText?.trim() || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      changePastedText(null);
    }
  }

  const { leaveScreen } = useLeaveGuard(sheet !== null || pastedText !== null, openPreviousStep);

  if (sheet) {
    return (
      <ReviewContext value={{ ...sheet, store }}>
        {rowListKind ? (
          <FlaggedRowsStep kind={rowListKind} onClose={closeRowList} />
        ) : (
          <ReviewStep
            isTapGuarded={isTapGuarded}
            onOpenRowList={setRowListKind}
            leaveScreen={leaveScreen}
          />
        )}
      </ReviewContext>
    );
  }
  if (progress !== null) {
    return (
      <Screen header={<Header title="Import route sheet" />}>
        <LoadingState label="Reading the route" progress={progress} />
      </Screen>
    );
  }
  if (pastedText !== null) {
    return (
      <PasteStep
        text={pastedText}
        refusal={refusal}
        onChangeText={changePastedText}
        onSubmit={() => reviewPastedText(pastedText)}
      />
    );
  }
  return (
    <SourceStep
      refusal={refusal}
      onChooseFile={() => openSource(() => store.openFile())}
      onPaste={() => changePastedText('')}
    />
  );
}

import { useState } from 'react';

import { serializeBackup } from '@/application/backup/serialize-backup';
import type { PrintDocument } from '@/application/print-service';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { buildFileName } from '@/domain/file-name';
import type { PlanRecord } from '@/domain/model';
import { useApplication } from '@/hooks/use-application';
import { useSetting } from '@/hooks/use-setting';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { renderDeliverySheet } from '@/ui/documents/delivery-sheet';
import { renderLoadSheet } from '@/ui/documents/load-sheet';
import { DEVICE_PAPER } from '@/ui/documents/paper';
import { buildPlanSpreadsheet } from '@/ui/documents/plan-spreadsheet';
import { describeDeviceError } from '@/ui/error-messages';
import { FONT_ASSETS } from '@/ui/fonts';
import { fontFamilies } from '@/ui/tokens';

const SHEET_RENDERERS = { load: renderLoadSheet, delivery: renderDeliverySheet };

export type SheetKind = keyof typeof SHEET_RENDERERS;

export interface ShareActions {
  /** An action is running, and the others do nothing until it ends. */
  isBusy: boolean;
  printSheet: (kind: SheetKind) => void;
  shareSheet: (kind: SheetKind) => void;
  sendPlan: () => void;
  exportSpreadsheet: () => void;
}

export function useShareActions(record: PlanRecord): ShareActions {
  const { files, printer, getCurrentTime } = useApplication().services;
  const unitSystem = useSetting('unitSystem');
  const showSnackbar = useSnackbar();
  const [isBusy, setIsBusy] = useState(false);
  const runExclusively = useExclusiveRunner();

  function runAction(failureText: string, action: () => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      setIsBusy(true);
      showSnackbar(null);
      try {
        await action();
      } catch (error) {
        showSnackbar({ text: failureText, detail: describeDeviceError(error), isError: true });
      }
      setIsBusy(false);
    });
  }

  async function buildSheet(kind: SheetKind): Promise<PrintDocument> {
    const [regular, semiBold] = await Promise.all([
      printer.readFont(FONT_ASSETS[fontFamilies.regular]),
      printer.readFont(FONT_ASSETS[fontFamilies.semiBold]),
    ]);
    return {
      fileName: buildFileName(record.plan.name, `${kind}-sheet.pdf`),
      html: SHEET_RENDERERS[kind](record, {
        paper: DEVICE_PAPER,
        pixelsPerInch: printer.pixelsPerInch,
        fonts: { regular, semiBold },
        unitSystem,
        printedAt: getCurrentTime(),
      }),
      pageWidthPt: DEVICE_PAPER.widthPt,
      pageHeightPt: DEVICE_PAPER.heightPt,
    };
  }

  return {
    isBusy,
    printSheet: (kind) =>
      runAction('Could not print', async () => printer.printDocument(await buildSheet(kind))),
    shareSheet: (kind) =>
      runAction('Could not share the PDF', async () => printer.sharePdf(await buildSheet(kind))),
    sendPlan: () =>
      runAction('Could not send the plan', async () =>
        files.shareFile({
          name: buildFileName(record.plan.name, 'plan.json'),
          mimeType: 'application/json',
          content: await serializeBackup([record], getCurrentTime()),
        }),
      ),
    exportSpreadsheet: () =>
      runAction('Could not export the spreadsheet', async () =>
        files.shareFile({
          name: buildFileName(record.plan.name, 'cargo.csv'),
          mimeType: 'text/csv',
          content: buildPlanSpreadsheet(record, unitSystem),
        }),
      ),
  };
}

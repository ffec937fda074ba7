import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { importBackup } from '@/application/backup/import-backup';
import type { ImportPreview } from '@/application/backup/preview-import';
import { useConfirmation } from '@/components/overlays/confirmation';
import type { ImportMode } from '@/domain/backup/import-modes';
import { useApplication } from '@/hooks/use-application';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { describeSaveError } from '@/ui/error-messages';
import { announceAction } from '@/ui/feedback';

import { buildReplaceConfirmation, describeResult } from './import-messages';

type ImportState =
  | { step: 'preview'; saveError: string | null }
  | { step: 'writing'; progress: number }
  | { step: 'done'; mode: ImportMode; planIds: string[] };

interface BackupImport {
  state: ImportState;
  startImport: (mode: ImportMode) => Promise<void>;
}

export function useBackupImport(preview: ImportPreview): BackupImport {
  const application = useApplication();
  const requestConfirmation = useConfirmation();
  const [state, setState] = useState<ImportState>({ step: 'preview', saveError: null });
  const runExclusively = useExclusiveRunner();

  // A plan that the user edited during the write would be overwritten by it.
  usePreventRemove(state.step === 'writing', () => announceAction('Wait for the import to finish'));

  async function runImport(mode: ImportMode): Promise<void> {
    const isConfirmed =
      mode !== 'replace' || (await requestConfirmation(buildReplaceConfirmation(preview)));
    if (!isConfirmed) return;
    const showProgress = (progress: number): void => setState({ step: 'writing', progress });
    showProgress(0);
    try {
      const planIds = await importBackup(application, preview.backup, mode, showProgress);
      setState({ step: 'done', mode, planIds });
      announceAction(describeResult(preview, mode).title);
    } catch (error) {
      setState({ step: 'preview', saveError: describeSaveError(error) });
    }
  }

  return { state, startImport: (mode) => runExclusively(() => runImport(mode)) };
}

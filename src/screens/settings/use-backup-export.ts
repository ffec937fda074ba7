import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { createBackup, type CreatedBackup } from '@/application/backup/create-backup';
import type { TextFile } from '@/application/file-service';
import { useConfirmation, type Confirmation } from '@/components/overlays/confirmation';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { useApplication } from '@/hooks/use-application';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { describeBackupError } from '@/ui/backup-messages';
import { formatCount } from '@/ui/format/phrases';

type FileHandler = (file: TextFile) => Promise<void>;

interface BackupExport {
  /** The completed fraction while the file is being built, and null otherwise. */
  progress: number | null;
  /** Builds the backup and passes it to `handleFile`, unless an export is running. */
  startExport: (handleFile: FileHandler) => Promise<void>;
}

function buildOmissionConfirmation({ planCount, omittedCount }: CreatedBackup): Confirmation {
  return {
    title: `${formatCount(omittedCount, 'plan')} could not be read`,
    message:
      'What cannot be read stays on this phone, but is left out of the backup. Keep your older backups.',
    confirmLabel: `Export ${formatCount(planCount, 'plan')}`,
  };
}

export function useBackupExport(): BackupExport {
  const application = useApplication();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState<number | null>(null);
  const runExclusively = useExclusiveRunner();

  async function runExport(handleFile: FileHandler): Promise<void> {
    showSnackbar(null);
    setProgress(0);
    const backup = await createBackup(application, setProgress).finally(() => setProgress(null));
    // Leaving the screen cancels the export.
    if (!navigation.isFocused()) return;
    const isComplete = backup.omittedCount === 0;
    if (isComplete || (await requestConfirmation(buildOmissionConfirmation(backup)))) {
      await handleFile(backup.file);
    }
  }

  function showError(error: unknown): void {
    const detail = describeBackupError(error).message;
    showSnackbar({ text: 'Could not export the backup', detail, isError: true });
  }

  return {
    progress,
    startExport: (handleFile) => runExclusively(() => runExport(handleFile).catch(showError)),
  };
}

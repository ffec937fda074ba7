import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { previewImport, type ImportPreview } from '@/application/backup/preview-import';
import { readBackupFile } from '@/application/backup/read-backup-file';
import type { PickedFile } from '@/application/file-service';
import { navigateBack } from '@/components/layout/header';
import { useApplication } from '@/hooks/use-application';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';

type PickerState = { fileName?: string } & (
  | { step: 'picking' }
  | { step: 'reading'; progress: number }
  | { step: 'refused'; error: unknown }
  | { step: 'ready'; preview: ImportPreview }
);

interface BackupPicker {
  state: PickerState;
  /** A cancel keeps the current state. */
  pickBackup: () => Promise<void>;
}

/** Opens the file picker on mount and reads the picked backup. Cancelling that picker goes back. */
export function useBackupPicker(): BackupPicker {
  const { services, planStore } = useApplication();
  const navigation = useNavigation();
  const [state, setState] = useState<PickerState>({ step: 'picking' });
  const runExclusively = useExclusiveRunner();

  async function readFile(file: PickedFile): Promise<void> {
    const fileName = file.name;
    const showProgress = (progress: number): void =>
      setState({ step: 'reading', fileName, progress });
    showProgress(0);
    await readBackupFile(file, showProgress)
      .then((backup) => previewImport(planStore, backup))
      .then((preview) => setState({ step: 'ready', fileName, preview }))
      .catch((error: unknown) => setState({ step: 'refused', fileName, error }));
  }

  function handleCancel(): void {
    if (state.step === 'picking' && navigation.isFocused()) navigateBack();
  }

  function pickBackup(): Promise<void> {
    return runExclusively(() =>
      services.files
        .pickFile()
        .then((file) => (file ? readFile(file) : handleCancel()))
        .catch((error: unknown) => setState({ step: 'refused', error })),
    );
  }

  const openPicker = useEffectEvent(() => void pickBackup());
  useEffect(() => openPicker(), []);

  return { state, pickBackup };
}

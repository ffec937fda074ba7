import type { ReactElement } from 'react';

import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { LoadingState } from '@/components/loading-state';

import { BackupImporter } from './backup-importer';
import { RefusedFileState } from './refused-file-state';
import { useBackupPicker } from './use-backup-picker';

export function BackupImportScreen(): ReactElement {
  const { state, pickBackup } = useBackupPicker();
  const header = <Header title="Import backup" subtitle={state.fileName} />;
  if (state.step === 'ready') return <BackupImporter header={header} preview={state.preview} />;
  return (
    <Screen header={header}>
      {state.step === 'picking' && <LoadingState label="Opening your files" />}
      {state.step === 'reading' && (
        <LoadingState label="Checking the backup" progress={state.progress} />
      )}
      {state.step === 'refused' && (
        <RefusedFileState error={state.error} onPickAgain={pickBackup} />
      )}
    </Screen>
  );
}

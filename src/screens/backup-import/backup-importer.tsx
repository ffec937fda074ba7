import type { ReactElement } from 'react';

import type { ImportPreview } from '@/application/backup/preview-import';
import { Screen } from '@/components/layout/screen';
import { LoadingState } from '@/components/loading-state';

import { ImportActions } from './import-actions';
import { ImportResult } from './import-result';
import { PlansPreview } from './plans-preview';
import { UpdatePreview } from './update-preview';
import { useBackupImport } from './use-backup-import';

interface BackupImporterProps {
  header: ReactElement;
  preview: ImportPreview;
}

/** Takes a valid backup from its preview to the result. */
export function BackupImporter({ header, preview }: BackupImporterProps): ReactElement {
  const { state, startImport } = useBackupImport(preview);
  const { backup, update } = preview;
  const footer = state.step === 'preview' && (
    <ImportActions canUpdate={update !== null} saveError={state.saveError} onImport={startImport} />
  );
  return (
    <Screen header={header} footer={footer}>
      {state.step === 'preview' &&
        (update ? (
          <UpdatePreview backup={backup} update={update} />
        ) : (
          <PlansPreview preview={preview} />
        ))}
      {state.step === 'writing' && (
        <LoadingState label="Importing the backup" progress={state.progress} />
      )}
      {state.step === 'done' && (
        <ImportResult preview={preview} mode={state.mode} planIds={state.planIds} />
      )}
    </Screen>
  );
}

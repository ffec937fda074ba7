import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/icon-text';
import { MenuGroup, type MenuAction } from '@/components/menu-group';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { ProgressBar } from '@/components/progress-bar';
import { Column } from '@/components/stack';
import { useApplication } from '@/hooks/use-application';
import { usePlanState } from '@/hooks/use-plan-state';
import { formatCount } from '@/ui/format/phrases';
import { spacing, typography } from '@/ui/tokens';

import { useBackupExport } from './use-backup-export';

export function BackupSettings(): ReactElement {
  const { files } = useApplication().services;
  const hasStorageFailed = usePlanState((state) => state.status === 'failed');
  const planCount = usePlanState((state) => state.summaries.size);
  const showSnackbar = useSnackbar();
  const { progress, startExport } = useBackupExport();
  const { saveFile } = files;
  const isExporting = progress !== null;

  function describeExport(): string {
    if (hasStorageFailed) return 'Could not open your plans';
    if (planCount === 0) return 'No plans to export';
    const plans = formatCount(planCount, 'plan');
    return isExporting ? `Preparing ${plans}…` : `${plans} on this phone`;
  }

  const exportAction: MenuAction = {
    title: 'Export backup',
    description: describeExport(),
    icon: Upload,
    disabled: planCount === 0,
    onPress: () => startExport((file) => files.shareFile(file)),
  };
  const saveAction: MenuAction | null = saveFile && {
    title: 'Save backup to a folder',
    description: 'On this phone, an SD card or a USB drive',
    icon: FolderDown,
    disabled: planCount === 0,
    onPress: () =>
      startExport(async (file) => {
        if (await saveFile(file)) showSnackbar({ text: 'Backup saved' });
      }),
  };
  const importAction: MenuAction = {
    title: 'Import backup',
    description: 'Merge with your plans or replace them',
    icon: Download,
    disabled: hasStorageFailed || isExporting,
    onPress: () => router.navigate('/import/backup'),
  };

  return (
    <Column gap="md">
      <MenuGroup title="Backup" actions={compact([exportAction, saveAction, importAction])} />
      <View style={styles.footnote}>
        {isExporting ? (
          <ProgressBar label="Preparing the backup" value={progress} max={1} />
        ) : (
          <IconText
            icon={ShieldCheck}
            color="textLow"
            text="Plans stay on this phone unless you export them."
          />
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The progress bar takes the height of the text, so that the rows below it do not move.
  footnote: {
    justifyContent: 'center',
    minHeight: typography.detail.lineHeight,
    paddingHorizontal: spacing.xs,
  },
});

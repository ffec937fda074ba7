import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconText } from '@/components/icon-text';
import { hasFailureCode } from '@/domain/backup/backup-error';
import { describeBackupError } from '@/ui/backup-messages';

interface RefusedFileStateProps {
  error: unknown;
  onPickAgain: () => void;
}

export function RefusedFileState({ error, onPickAgain }: RefusedFileStateProps): ReactElement {
  const { title, message } = describeBackupError(error);
  const isSpreadsheet = hasFailureCode(error, 'spreadsheet');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <EmptyState
      icon={isSpreadsheet ? FileSpreadsheet : FileX}
      tone={isSpreadsheet ? 'info' : 'error'}
      title={title}
      message={message}
    >
      {isSpreadsheet && (
        <Button
          label="Import a route sheet"
          icon={FileSpreadsheet}
          onPress={() => router.replace('/import/route-sheet')}
        />
      )}
      <Button
        variant={isSpreadsheet ? 'secondary' : 'primary'}
        label="Choose another file"
        icon={FolderOpen}
        onPress={onPickAgain}
      />
      <View style={styles.footnote}>
        <IconText icon={ShieldCheck} color="textLow" text="Your plans are unchanged." />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ footnote: { alignItems: 'center' } });

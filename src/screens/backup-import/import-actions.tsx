import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Row } from '@/components/stack';
import type { ImportMode } from '@/domain/backup/import-modes';

interface ImportActionsProps {
  canUpdate: boolean;
  saveError: string | null;
  onImport: (mode: ImportMode) => void;
}

export function ImportActions({
  canUpdate,
  saveError,
  onImport,
}: ImportActionsProps): ReactElement {
  return (
    <>
      {saveError !== null && (
        <Notice tone="error" title="Could not save. Nothing was imported." message={saveError} />
      )}
      <Row wrap>
        <Button
          variant="secondary"
          label="Replace all"
          onPress={() => onImport('replace')}
          style={styles.secondary}
        />
        <Button
          variant={canUpdate ? 'secondary' : 'primary'}
          label="Merge"
          onPress={() => onImport('merge')}
          style={canUpdate ? styles.secondary : styles.primary}
        />
        {canUpdate && (
          <Button label="Update" onPress={() => onImport('update')} style={styles.primary} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 6 } });

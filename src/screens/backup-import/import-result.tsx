import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { ImportPreview } from '@/application/backup/preview-import';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { ImportMode } from '@/domain/backup/import-modes';
import { switchToPlan } from '@/screens/shared/plan-routes';

import { describeResult } from './import-messages';

interface ImportResultProps {
  preview: ImportPreview;
  mode: ImportMode;
  planIds: readonly string[];
}

export function ImportResult({ preview, mode, planIds }: ImportResultProps): ReactElement {
  const singlePlanId = planIds.length === 1 ? planIds[0] : undefined;
  return (
    <EmptyState icon={CircleCheck} tone="success" {...describeResult(preview, mode)}>
      {singlePlanId !== undefined && (
        <Button label="Open plan" onPress={() => switchToPlan(singlePlanId, 'stops')} />
      )}
      <Button
        variant={singlePlanId === undefined ? 'primary' : 'secondary'}
        label="Show all plans"
        onPress={() => router.dismissTo('/')}
      />
    </EmptyState>
  );
}

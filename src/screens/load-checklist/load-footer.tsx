import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import type { LoadProgress } from '@/domain/load-progress';
import type { SequenceEntry } from '@/domain/loading-sequence';
import type { CargoItem } from '@/domain/model';
import { usePlanId } from '@/hooks/use-plan';
import { buildPlanHref } from '@/screens/shared/plan-routes';

interface LoadFooterProps {
  progress: LoadProgress;
  onLoaded: (entry: SequenceEntry) => void;
  onNotLoaded: (item: CargoItem) => void;
}

export function LoadFooter({ progress, onLoaded, onNotLoaded }: LoadFooterProps): ReactElement {
  const planId = usePlanId();
  const { nextEntry, notLoadedEntries } = progress;

  if (nextEntry) {
    return (
      <ButtonRow
        secondary={
          <Button
            variant="secondary"
            label="Not loaded"
            onPress={() => onNotLoaded(nextEntry.item)}
            style={styles.button}
          />
        }
        primary={
          <Button
            icon={Check}
            label="Loaded"
            onPress={() => onLoaded(nextEntry)}
            style={styles.button}
          />
        }
      />
    );
  }
  return (
    <ButtonRow
      secondary={
        notLoadedEntries.length > 0 && (
          <Button
            variant="secondary"
            label="Summary"
            onPress={() => router.navigate(buildPlanHref(planId, 'load-summary'))}
            style={styles.button}
          />
        )
      }
      primary={
        <Button
          icon={ListChecks}
          label="Start unloading"
          onPress={() => router.replace(buildPlanHref(planId, 'unload-checklist'))}
          style={styles.button}
        />
      }
    />
  );
}

// Taller than other buttons, because they are pressed once per item, in gloves.
const styles = StyleSheet.create({ button: { minHeight: 64 } });

import Archive from 'lucide-react-native/icons/archive';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ImportPreview } from '@/application/backup/preview-import';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { IconMarker } from '@/components/markers';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { Column, Row } from '@/components/stack';
import type { PlanRecord } from '@/domain/model';
import { formatCount, joinDetails } from '@/ui/format/phrases';

import { BackupPanel } from './backup-panel';
import { describeChoices } from './import-messages';
import { PreviewList } from './preview-list';

/** Lists the plans of a backup, and marks those that the phone already has. */
export function PlansPreview({ preview }: { preview: ImportPreview }): ReactElement {
  const { backup, storedIds } = preview;

  function renderPlan({ plan, stops, cargo }: PlanRecord): ReactElement {
    return (
      <>
        <IconMarker
          icon={plan.archived ? Archive : Truck}
          tone={plan.archived ? 'neutral' : 'info'}
        />
        <Column fill>
          <Row wrap style={styles.titleRow}>
            <AppText variant="label">{plan.name}</AppText>
            {storedIds.has(plan.id) && <Badge label="Already here" tone="warning" />}
          </Row>
          <AppText variant="detail" color="textLow">
            {joinDetails(
              plan.archived && 'Archived',
              plan.vehicle,
              formatCount(stops.length, 'stop'),
              formatCount(cargo.length, 'item'),
            )}
          </AppText>
        </Column>
      </>
    );
  }

  return (
    <PreviewList
      overview={
        <>
          <BackupPanel backup={backup} />
          <Notice {...describeChoices(preview)} />
        </>
      }
      heading={<SectionHeader title="In this file" />}
      entries={backup.plans}
      renderEntry={renderPlan}
    />
  );
}

const styles = StyleSheet.create({ titleRow: { justifyContent: 'space-between', rowGap: 2 } });

import FileDown from 'lucide-react-native/icons/file-down';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlanUpdate } from '@/application/backup/preview-import';
import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { CardRow } from '@/components/card';
import { IconMarker } from '@/components/markers';
import { rowStyles } from '@/components/menu-row';
import { SectionHeader } from '@/components/section-header';
import { Column } from '@/components/stack';
import type { PlanRecord } from '@/domain/model';
import { formatDateTime } from '@/ui/format/dates';
import { formatCount, joinDetails } from '@/ui/format/phrases';

/** Shows when each version of a plan was updated, and how far its checklists are. */
export function VersionComparison({ local, incoming }: PlanUpdate): ReactElement {
  const incomingTimeMs = Date.parse(incoming.plan.updatedAt);
  const localTimeMs = Date.parse(local.plan.updatedAt);
  const localName = local.plan.name === incoming.plan.name ? '' : ` as “${local.plan.name}”`;
  return (
    <View>
      <SectionHeader title="Last updated" />
      <CardRow accessible isFirst testID="incoming-version" style={rowStyles.row}>
        <IconMarker icon={FileDown} />
        <VersionText caption="In the file" record={incoming} />
        {incomingTimeMs > localTimeMs && <Badge label="Newer" tone="info" />}
      </CardRow>
      <CardRow accessible isLast testID="local-version" style={rowStyles.row}>
        <IconMarker icon={Smartphone} tone="neutral" />
        <VersionText caption={`On this phone${localName}`} record={local} />
        {localTimeMs > incomingTimeMs && <Badge label="Newer" tone="warning" />}
      </CardRow>
    </View>
  );
}

function VersionText({ caption, record }: { caption: string; record: PlanRecord }): ReactElement {
  const { plan, cargo } = record;
  return (
    <Column fill>
      <AppText variant="caption" color="textLow">
        {caption}
      </AppText>
      <AppText variant="label">{formatDateTime(new Date(plan.updatedAt))}</AppText>
      <AppText variant="detail" color="textLow">
        {joinDetails(
          formatCount(cargo.length, 'item'),
          `${cargo.filter((item) => item.loaded).length} loaded`,
          `${cargo.filter((item) => item.unloaded).length} unloaded`,
        )}
      </AppText>
    </Column>
  );
}

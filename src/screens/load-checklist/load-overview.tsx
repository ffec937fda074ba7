import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/card';
import { VehicleDiagram } from '@/components/vehicle/vehicle-diagram';
import type { LoadProgress } from '@/domain/load-progress';
import { formatNumber } from '@/domain/numbers';
import { convertFromMetric, WEIGHT_UNITS, type UnitSystem } from '@/domain/units';
import { buildLoadingSegments } from '@/domain/vehicle-segments';
import { useSetting } from '@/hooks/use-setting';
import { ProgressLine } from '@/screens/checklist/progress-line';
import { formatItemTitle, formatLineWeight } from '@/ui/format/cargo';
import { formatWeight } from '@/ui/format/measures';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { useWindowLayout } from '@/ui/window-layout';

interface NextStepText {
  caption: string;
  title: string;
  detail: string;
}

function describeNextStep(progress: LoadProgress, unitSystem: UnitSystem): NextStepText {
  const { nextEntry, notLoadedEntries, sequence } = progress;
  if (nextEntry) {
    const { item, stop, loadNumber } = nextEntry;
    return {
      caption: joinDetails(
        'Load next',
        `${loadNumber} of ${sequence.length}`,
        item.fragile && 'fragile',
      ),
      title: formatItemTitle(item),
      detail: joinDetails(`Stop ${stop.position}`, stop.name, formatLineWeight(item, unitSystem)),
    };
  }
  if (notLoadedEntries.length === 0) {
    return {
      caption: 'Loading finished',
      title: 'All on board',
      detail: 'Secure the load before you drive.',
    };
  }
  return {
    caption: 'Loading finished',
    title: `${formatCount(notLoadedEntries.length, 'item')} stayed behind`,
    detail: notLoadedEntries.map(({ item }) => formatItemTitle(item)).join(', '),
  };
}

interface LoadPanelProps {
  progress: LoadProgress;
  showsDiagram?: boolean;
  showsNextItem?: boolean;
  onSelectIndex: (sequenceIndex: number) => void;
}

export function LoadPanel({
  progress,
  showsDiagram,
  showsNextItem,
  onSelectIndex,
}: LoadPanelProps): ReactElement {
  const { isShort } = useWindowLayout();
  const { caption, title, detail } = describeNextStep(progress, useSetting('unitSystem'));
  // One line each, so that the panel keeps its height and the list does not move on a tick.
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };
  return (
    <Panel>
      {showsDiagram && (
        <VehicleDiagram
          segments={buildLoadingSegments(progress.sequence, progress.nextEntry)}
          onSelectSegment={(segment) => onSelectIndex(segment.startIndex)}
        />
      )}
      {showsNextItem && (
        <View accessible testID="next-item" style={styles.nextItem}>
          <AppText {...lineProps} variant="caption" color="panelCaption">
            {caption}
          </AppText>
          <AppText
            {...lineProps}
            variant={isShort ? 'title' : 'display'}
            color="onPanel"
            ellipsizeMode="middle"
          >
            {title}
          </AppText>
          <AppText {...lineProps} color="panelCaption" ellipsizeMode="middle">
            {detail}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

export function LoadProgressLine({ progress }: { progress: LoadProgress }): ReactElement {
  const unitSystem = useSetting('unitSystem');
  const loadedWeight = convertFromMetric(progress.loadedWeightKg, WEIGHT_UNITS[unitSystem]);
  return (
    <ProgressLine
      doneCount={progress.loadedCount}
      totalCount={progress.sequence.length}
      participle="loaded"
      detail={`${formatNumber(loadedWeight)} of ${formatWeight(progress.totalWeightKg, unitSystem)}`}
    />
  );
}

const styles = StyleSheet.create({ nextItem: { gap: 2 } });

import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Panel } from '@/components/card';
import { FigureRow } from '@/components/figure-row';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import {
  countDeliveredPieces,
  countMissingPieces,
  countNotLoadedPieces,
  countPiecesOnBoard,
  countUndeliveredPieces,
} from '@/domain/cargo-state';
import { calculateUnloadProgress } from '@/domain/unload-progress';
import { usePlan } from '@/hooks/use-plan';
import { buildPlanHref } from '@/screens/shared/plan-routes';
import { formatProgress } from '@/ui/format/phrases';

import { FollowUpButton } from './follow-up-button';
import { SummaryList, type SummarySection } from './summary-list';

const DELIVERED: SummarySection = { title: 'Delivered', countPieces: countDeliveredPieces };
const ON_BOARD: SummarySection = { title: 'Still on board', countPieces: countPiecesOnBoard };
const NOT_LOADED: SummarySection = { title: 'Not loaded', countPieces: countNotLoadedPieces };
const MISSING: SummarySection = { title: 'Missing', countPieces: countMissingPieces };

export function RouteSummaryScreen(): ReactElement {
  const record = usePlan();
  const { plan, stops, cargo } = record;
  const { groups, finishedStopCount, isFinished } = calculateUnloadProgress(record);
  const countItems = ({ countPieces }: SummarySection): number =>
    cargo.filter((item) => countPieces(item) > 0).length;
  const shareButton = (
    <IconButton
      icon={Share}
      label="Share"
      onPress={() => router.navigate(buildPlanHref(plan.id, 'share'))}
    />
  );
  return (
    <Screen
      header={<Header title="Route summary" subtitle={plan.name} actions={shareButton} />}
      footer={
        <ButtonRow
          secondary={
            cargo.some((item) => countUndeliveredPieces(item) > 0) && (
              <FollowUpButton record={record} />
            )
          }
          primary={<Button label="Done" onPress={() => router.dismissTo('/')} />}
        />
      }
    >
      <SummaryList
        entries={groups.flatMap((group) => group.entries)}
        sections={[ON_BOARD, NOT_LOADED, MISSING, DELIVERED]}
        header={
          <Panel>
            <View>
              <AppText variant="display" color="onPanel">
                {isFinished ? 'Route finished' : 'Route so far'}
              </AppText>
              <AppText color="panelCaption">
                {formatProgress(
                  finishedStopCount,
                  stops.length,
                  stops.length === 1 ? 'stop done' : 'stops done',
                )}
              </AppText>
            </View>
            <FigureRow
              onPanel
              figures={[
                { caption: 'Delivered', value: countItems(DELIVERED) },
                { caption: 'On board', value: countItems(ON_BOARD) },
                { caption: 'Not loaded', value: countItems(NOT_LOADED) },
              ]}
            />
          </Panel>
        }
      />
    </Screen>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/card';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { SplitView } from '@/components/layout/split-view';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { Column } from '@/components/stack';
import type { VirtualListRef } from '@/components/virtual-list';
import { sumDraftTotals } from '@/domain/route-sheet/drafts/plan-drafts';
import type { RowListKind } from '@/screens/route-sheet-import/flagged-rows/flagged-rows-step';
import { useReview } from '@/screens/route-sheet-import/review-context';
import { PlanFigures } from '@/screens/shared/plan-figures';
import { formatCount, joinDetails } from '@/ui/format/phrases';
import { useWindowLayout } from '@/ui/window-layout';

import { ColumnSection } from './column-section';
import { DestinationField } from './destination-field';
import { OptionSection, WeightBasisSection } from './option-section';
import { PreviewList } from './preview-list';
import type { PreviewRow } from './preview-rows';
import { QuestionCard } from './question-card';
import { ReviewFooter } from './review-footer';
import { ReviewNotices } from './review-notices';
import { ReviewPicker, type PickerRequest } from './review-picker';
import { useDestination } from './use-destination';

interface ReviewStepProps {
  isTapGuarded: boolean;
  onOpenRowList: (kind: RowListKind) => void;
  leaveScreen: (navigate: () => void) => void;
}

export function ReviewStep({
  isTapGuarded,
  onOpenRowList,
  leaveScreen,
}: ReviewStepProps): ReactElement {
  const { source, review } = useReview();
  const destination = useDestination();
  const { isWide } = useWindowLayout();
  const listRef = useRef<VirtualListRef<PreviewRow>>(null);
  const [pickerRequest, setPickerRequest] = useState<PickerRequest | null>(null);
  const { dataRows, selection } = review.layout;

  const figures = (
    <Panel>
      <PlanFigures onPanel totals={sumDraftTotals(destination.drafts)} />
    </Panel>
  );
  // A list has no columns, units or header row to choose.
  const choices = selection.table.format !== 'list' && (
    <Column gap="sm">
      <ColumnSection onOpenPicker={setPickerRequest} />
      <WeightBasisSection />
      <OptionSection onOpenPicker={setPickerRequest} />
    </Column>
  );
  const listHeader = (
    <Column gap="sm">
      {!isWide && figures}
      {review.questions.map((question) => (
        <QuestionCard key={question.kind} question={question} onOpenPicker={setPickerRequest} />
      ))}
      <ReviewNotices onOpenPicker={setPickerRequest} onOpenRowList={onOpenRowList} />
      <DestinationField destination={destination} />
      {!isWide && choices}
      <View>
        <SectionHeader title="Stops" />
        {destination.drafts.length === 0 && (
          <Notice
            tone="neutral"
            title="No stops found"
            message="Check the columns and the rows that are left out."
          />
        )}
      </View>
    </Column>
  );

  return (
    <Screen
      header={
        <Header
          title="Import route sheet"
          subtitle={joinDetails(
            source.fileName ?? 'Pasted list',
            formatCount(dataRows.length, 'row'),
          )}
        />
      }
      footer={
        <ReviewFooter
          destination={destination}
          isTapGuarded={isTapGuarded}
          onShowQuestions={() => listRef.current?.scrollToTop()}
          onShowProblems={() => onOpenRowList('invalid')}
          leaveScreen={leaveScreen}
        />
      }
    >
      <SplitView
        sidebar={
          <Column gap="sm">
            {figures}
            {choices}
          </Column>
        }
      >
        <PreviewList ref={listRef} destination={destination} header={listHeader} />
      </SplitView>
      {pickerRequest && <ReviewPicker request={pickerRequest} onRequest={setPickerRequest} />}
    </Screen>
  );
}

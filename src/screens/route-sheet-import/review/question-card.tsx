import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChipGroup } from '@/components/chip-group';
import { ExplanationRow } from '@/components/explanation-row';
import { parseDecimal, type DecimalSeparator } from '@/domain/numbers';
import type { Question } from '@/domain/route-sheet/ambiguities';
import { DECIMAL_SEPARATORS, WEIGHT_BASES } from '@/domain/route-sheet/sheet-choices';
import { confirmColumns } from '@/domain/route-sheet/sheet-layout';
import { useReview } from '@/screens/route-sheet-import/review-context';
import {
  describeQuestion,
  WEIGHT_BASIS_LABELS,
} from '@/screens/route-sheet-import/review-messages';
import { usePalette } from '@/ui/theme';

import type { PickerRequest } from './review-picker';

/** Uses no separator, because either one is what the question is about: "1250" or "About 1". */
function describeReading(text: string, separator: DecimalSeparator): string {
  const value = parseDecimal(text, separator) ?? 0;
  return Number.isInteger(value) ? String(value) : `About ${Math.round(value)}`;
}

interface QuestionCardProps {
  question: Question;
  onOpenPicker: (request: PickerRequest) => void;
}

/** Keeps its size when it is answered, so that nothing moves under the finger. */
export function QuestionCard({ question, onOpenPicker }: QuestionCardProps): ReactElement {
  const palette = usePalette();
  const { title, message } = describeQuestion(question);
  return (
    <Card style={!question.isAnswered && { borderColor: palette.warning }}>
      <ExplanationRow
        icon={question.isAnswered ? Check : CircleQuestionMark}
        tone={question.isAnswered ? 'success' : 'warning'}
        title={title}
        text={message}
      />
      <AnswerControl question={question} onOpenPicker={onOpenPicker} />
    </Card>
  );
}

function AnswerControl({ question, onOpenPicker }: QuestionCardProps): ReactElement {
  const { review, store } = useReview();
  const { choices } = review.layout.selection;
  const { title } = describeQuestion(question);
  switch (question.kind) {
    case 'stop-column':
      return (
        <Button
          variant="secondary"
          label="Choose the column"
          onPress={() => onOpenPicker({ kind: 'column', field: 'stopName' })}
        />
      );
    case 'columns':
      return (
        <Button
          variant="secondary"
          label={question.isAnswered ? 'Confirmed' : 'Confirm columns'}
          disabled={question.isAnswered}
          onPress={() => store.updateChoices(confirmColumns(review.layout))}
        />
      );
    case 'weight-basis':
      return (
        <ChipGroup
          label={title}
          values={WEIGHT_BASES}
          getLabel={(weightBasis) => WEIGHT_BASIS_LABELS[weightBasis]}
          selectedValue={choices.weightBasis}
          onSelect={(weightBasis) => store.updateChoices({ weightBasis })}
        />
      );
    case 'decimal-separator':
      return (
        <ChipGroup
          label={title}
          values={DECIMAL_SEPARATORS}
          getLabel={(separator) => describeReading(question.text, separator)}
          selectedValue={choices.decimalSeparator}
          onSelect={(decimalSeparator) => store.updateChoices({ decimalSeparator })}
        />
      );
  }
}

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useColumnStyle } from '@/components/layout/scroll-content';
import type { TitledMessage } from '@/screens/route-sheet-import/refusal-messages';

const PLACEHOLDER = 'Corner Bakery, 14 Mill Lane\nRiverside Hotel, 2 Quay Street\n80 Oak Street';
/** The field scrolls by itself, so that it fits between the header and the keyboard. */
const FIELD_HEIGHT_SHARE = 0.3;
/** Keeps the caret above the footer, which follows the keyboard. */
const FOOTER_CLEARANCE = 96;

interface PasteStepProps {
  text: string;
  refusal: TitledMessage | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function PasteStep({ text, refusal, onChangeText, onSubmit }: PasteStepProps): ReactElement {
  const columnStyle = useColumnStyle();
  const { height } = useWindowDimensions();
  return (
    <Screen
      header={<Header title="Paste a list" />}
      footer={<Button label="Review stops" disabled={text.trim() === ''} onPress={onSubmit} />}
    >
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={columnStyle}
      >
        <TextField
          label="Stops in driving order"
          value={text}
          onChangeText={onChangeText}
          error={refusal?.message}
          placeholder={PLACEHOLDER}
          multiline
          autoFocus
          autoCorrect={false}
          style={{ height: height * FIELD_HEIGHT_SHARE }}
        />
        <AppText variant="detail" color="textMedium">
          Press and hold in the field to paste. To bring the cargo too, copy the cells of a
          spreadsheet with their header row.
        </AppText>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useColumnStyle } from '@/components/layout/scroll-content';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';

/** The footer's padding, plus room for the focused field's error message. */
const FIELD_CLEARANCE = 64;

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  saveError: string | null;
  onSave: () => void;
  onSaveAndAddAnother?: () => void;
  headerActions?: ReactNode;
  children: ReactNode;
}

export function EditorScreen({
  title,
  subtitle,
  saveError,
  onSave,
  onSaveAndAddAnother,
  headerActions,
  children,
}: EditorScreenProps): ReactElement {
  const columnStyle = useColumnStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen
      header={
        <Header title={title} subtitle={subtitle} navigation="cancel" actions={headerActions} />
      }
      footer={
        <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {saveError !== null && <Notice tone="error" title="Could not save" message={saveError} />}
          <ButtonRow
            secondary={
              onSaveAndAddAnother && (
                <Button
                  variant="secondary"
                  label="Save and add another"
                  onPress={onSaveAndAddAnother}
                />
              )
            }
            primary={<Button label="Save" onPress={onSave} />}
          />
        </Column>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={columnStyle}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

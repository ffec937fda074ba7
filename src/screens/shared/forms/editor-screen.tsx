import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useColumnStyle } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/stack';
import { SaveErrorNotice } from '@/screens/shared/save-error-notice';
import { spacing } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

/** The footer's padding, plus room for the focused field's error message. */
const FIELD_CLEARANCE = 64;

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  saveError: string | null;
  onSave: () => void;
  onSaveAndAddAnother?: () => void;
  children: ReactNode;
}

export function EditorScreen({
  title,
  subtitle,
  saveError,
  onSave,
  onSaveAndAddAnother,
  children,
}: EditorScreenProps): ReactElement {
  const columnStyle = useColumnStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isWide, isShort } = useWindowLayout();
  // On a phone in landscape, a footer above the keyboard would leave no room for the field.
  const hasHeaderButtons = isWide && isShort;

  const saveButton = <Button label="Save" onPress={onSave} style={styles.saveButton} />;
  const addAnotherButton = onSaveAndAddAnother && (
    <Button variant="secondary" label="Save and add another" onPress={onSaveAndAddAnother} />
  );
  const headerButtons = (
    <Row style={styles.headerButtons}>
      {addAnotherButton}
      {saveButton}
    </Row>
  );
  const footer = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <SaveErrorNotice message={saveError} />
      {!hasHeaderButtons && <ButtonRow secondary={addAnotherButton} primary={saveButton} />}
    </Column>
  );
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          navigation="cancel"
          actions={hasHeaderButtons && headerButtons}
        />
      }
      footer={(!hasHeaderButtons || saveError !== null) && footer}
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

const styles = StyleSheet.create({
  saveButton: { minWidth: 84 },
  headerButtons: { paddingRight: spacing.md },
});

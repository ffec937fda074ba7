import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { MenuGroup } from '@/components/menu-group';
import { Notice } from '@/components/notice';
import { useSnackbar } from '@/components/overlays/snackbar-context';
import { Column } from '@/components/stack';
import { useApplication } from '@/hooks/use-application';
import { useSetting } from '@/hooks/use-setting';
import type { TitledMessage } from '@/screens/route-sheet-import/refusal-messages';
import { useTargetPlan } from '@/screens/route-sheet-import/use-target-plan';
import { useExclusiveRunner } from '@/screens/shared/use-exclusive-runner';
import { describeDeviceError } from '@/ui/error-messages';
import { spacing } from '@/ui/tokens';
import { useWindowLayout } from '@/ui/window-layout';

import { ExampleSheet } from './example-sheet';
import { buildTemplateFile } from './template-file';

interface SourceStepProps {
  refusal: TitledMessage | null;
  onChooseFile: () => void;
  onPaste: () => void;
}

export function SourceStep({ refusal, onChooseFile, onPaste }: SourceStepProps): ReactElement {
  const { services } = useApplication();
  const unitSystem = useSetting('unitSystem');
  const targetPlan = useTargetPlan();
  const { isShort } = useWindowLayout();
  const showSnackbar = useSnackbar();
  const runExclusively = useExclusiveRunner();

  function shareTemplate(): Promise<void> {
    return services.files.shareFile(buildTemplateFile(unitSystem)).catch((error: unknown) => {
      const detail = describeDeviceError(error);
      showSnackbar({ text: 'Could not share the template', detail, isError: true });
    });
  }

  return (
    <Screen
      header={
        <Header
          title="Import route sheet"
          subtitle={targetPlan && `Add to ${targetPlan.plan.name}`}
        />
      }
      footer={
        <>
          {refusal && <Notice tone="error" {...refusal} />}
          <Button label="Choose file" icon={FileSpreadsheet} onPress={onChooseFile} />
        </>
      }
    >
      <ScrollContent>
        {!isShort && <ExampleSheet />}
        <Column gap="xs" style={styles.introduction}>
          <AppText role="heading" variant="title">
            Use the sheet you already have
          </AppText>
          <AppText color="textMedium">
            An Excel, CSV or TSV file from your office, route planner or shop. You check the stops
            before anything is saved.
          </AppText>
        </Column>
        <MenuGroup
          title="No file?"
          actions={[
            {
              title: 'Paste a list',
              description: 'One stop per line, or copied cells',
              icon: ClipboardPaste,
              onPress: onPaste,
            },
            {
              title: 'Share a template',
              description: 'A sheet for your office to fill in',
              icon: Table,
              onPress: () => runExclusively(shareTemplate),
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingTop: spacing.sm } });

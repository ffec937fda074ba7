import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconText } from '@/components/icon-text';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { MenuGroup } from '@/components/menu-group';
import { SectionHeader } from '@/components/section-header';
import { Column } from '@/components/stack';
import type { PlanRecord } from '@/domain/model';
import { usePlan } from '@/hooks/use-plan';
import { useSetting } from '@/hooks/use-setting';
import { useEditorNavigation } from '@/screens/plan-detail/use-editor-navigation';
import { DEVICE_PAPER } from '@/ui/documents/paper';
import { usePalette } from '@/ui/theme';

import { SheetCard } from './sheet-card';
import { summarizeSheets } from './sheet-summaries';
import { useShareActions } from './use-share-actions';

export function ShareScreen(): ReactElement {
  const record = usePlan();
  const { openNewStop } = useEditorNavigation();
  return (
    <Screen header={<Header title="Share" subtitle={record.plan.name} />}>
      {record.stops.length > 0 ? (
        <ShareOptions record={record} />
      ) : (
        <EmptyState
          icon={Share}
          title="Nothing to share yet"
          message="Add a stop first. Then you can print this plan or send it to another phone."
        >
          <Button label="Add stop" icon={Plus} onPress={openNewStop} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ShareOptions({ record }: { record: PlanRecord }): ReactElement {
  const palette = usePalette();
  const unitSystem = useSetting('unitSystem');
  const actions = useShareActions(record);
  return (
    <ScrollContent>
      <View>
        <SectionHeader
          title={`On ${DEVICE_PAPER.name} paper`}
          trailing={
            actions.isBusy && <ActivityIndicator aria-label="Preparing" color={palette.info} />
          }
        />
        <Column gap="md">
          {summarizeSheets(record, unitSystem).map((sheet) => (
            <SheetCard key={sheet.kind} sheet={sheet} actions={actions} />
          ))}
        </Column>
      </View>
      <MenuGroup
        title="As a file"
        actions={[
          {
            title: 'Send to another phone',
            description: 'Open it there with Import backup',
            icon: Smartphone,
            disabled: actions.isBusy,
            onPress: actions.sendPlan,
          },
          {
            title: 'Export spreadsheet',
            description: 'CSV with one row per item',
            icon: FileSpreadsheet,
            disabled: actions.isBusy,
            onPress: actions.exportSpreadsheet,
          },
        ]}
      />
      <IconText
        icon={ShieldCheck}
        color="textLow"
        text="Made on this phone. You choose where it goes."
      />
    </ScrollContent>
  );
}

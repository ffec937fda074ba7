import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenBody } from '@/components/layout/screen';
import { usePlanId, usePlanValue } from '@/hooks/use-plan';
import { useEditorNavigation } from '@/screens/plan-detail/use-editor-navigation';
import { openRouteSheetImport } from '@/screens/shared/plan-routes';

import { StopList } from './stop-list';

export function StopsTab(): ReactElement {
  const planId = usePlanId();
  const hasStops = usePlanValue((record) => record.stops.length > 0);
  const { openNewStop } = useEditorNavigation();

  if (!hasStops) {
    return (
      <ScreenBody isTab>
        <EmptyState
          icon={MapPin}
          title="No stops yet"
          message="Add the stops in the order you will drive to them."
        >
          <Button label="Add stop" icon={Plus} onPress={openNewStop} />
          <Button
            variant="secondary"
            label="Add from a route sheet"
            icon={FileSpreadsheet}
            onPress={() => openRouteSheetImport(planId)}
          />
        </EmptyState>
      </ScreenBody>
    );
  }
  return (
    <ScreenBody
      isTab
      floatingButton={
        <Button variant="floating" label="Add stop" icon={Plus} onPress={openNewStop} />
      }
    >
      <StopList />
    </ScreenBody>
  );
}

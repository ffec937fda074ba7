import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/overlays/action-sheet';
import type { PlanSummary } from '@/domain/plan-summary';

import { buildPlanHref, openRouteSheetImport } from './plan-routes';
import { usePlanActions } from './use-plan-actions';

interface PlanMenuProps {
  plan: Pick<PlanSummary, 'id' | 'name' | 'vehicle' | 'pinned' | 'archived'>;
  onClose: () => void;
  /** Called once the user has confirmed, before the plan is removed. */
  onBeforeDelete?: () => void;
}

export function PlanMenu({ plan, onClose, onBeforeDelete }: PlanMenuProps): ReactElement {
  const actions = usePlanActions(plan);
  return (
    <ActionSheet
      title={plan.name}
      subtitle={plan.vehicle ?? undefined}
      onClose={onClose}
      actions={[
        {
          title: 'Edit',
          icon: Pencil,
          onPress: () => router.navigate(buildPlanHref(plan.id, 'edit')),
        },
        {
          title: 'Share',
          icon: Share,
          onPress: () => router.navigate(buildPlanHref(plan.id, 'share')),
        },
        {
          title: 'Add from a route sheet',
          icon: FileSpreadsheet,
          onPress: () => openRouteSheetImport(plan.id),
        },
        {
          title: plan.pinned ? 'Unpin' : 'Pin',
          icon: plan.pinned ? PinOff : Pin,
          onPress: actions.togglePinned,
        },
        { title: 'Duplicate', icon: Copy, onPress: actions.duplicateAll },
        { title: 'Duplicate stops only', icon: Repeat, onPress: actions.duplicateStopsOnly },
        {
          title: plan.archived ? 'Unarchive' : 'Archive',
          icon: plan.archived ? ArchiveRestore : Archive,
          onPress: actions.toggleArchived,
        },
        {
          title: 'Delete',
          icon: Trash,
          destructive: true,
          onPress: () => actions.confirmDelete(onBeforeDelete),
        },
      ]}
    />
  );
}

import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

import { useEditorNavigation } from './use-editor-navigation';

export function NoCargoState(textProps: { title: string; message: string }): ReactElement {
  const { openNewCargo } = useEditorNavigation();
  return (
    <EmptyState icon={Package} {...textProps}>
      <Button label="Add cargo" icon={Plus} onPress={openNewCargo} />
    </EmptyState>
  );
}

import type { ErrorBoundaryProps } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenFrame } from '@/components/layout/screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ScreenFrame>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="Something went wrong"
        message="This screen could not be shown. Your saved plans are not affected."
      >
        <Button label="Try again" icon={RefreshCw} onPress={retry} />
      </EmptyState>
    </ScreenFrame>
  );
}

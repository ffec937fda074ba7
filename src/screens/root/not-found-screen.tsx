import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/layout/screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Screen not found',
  message = 'There is nothing here. Your plans are one tap away.',
}: NotFoundScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState icon={MapPinOff} tone="neutral" title={title} message={message}>
        <Button label="Show all plans" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

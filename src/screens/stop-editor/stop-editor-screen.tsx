import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePlan } from '@/hooks/use-plan';
import { NotFoundScreen } from '@/screens/root/not-found-screen';

import { StopEditor } from './stop-editor';

export function StopEditorScreen(): ReactElement {
  const { stopId } = useLocalSearchParams<{ stopId?: string }>();
  const { stops } = usePlan();
  // Kept from the first render, so that deleting the stop does not replace the closing screen.
  const [stop] = useState(stops.find(({ id }) => id === stopId));
  if (stopId !== undefined && !stop) {
    return <NotFoundScreen title="Stop not found" message="It may have been deleted." />;
  }
  return <StopEditor stop={stop} />;
}

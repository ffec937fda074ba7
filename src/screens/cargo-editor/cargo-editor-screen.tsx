import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { usePlan } from '@/hooks/use-plan';
import { NotFoundScreen } from '@/screens/root/not-found-screen';
import { StopEditor } from '@/screens/stop-editor/stop-editor';

import { CargoEditor } from './cargo-editor';

export function CargoEditorScreen(): ReactElement {
  const { itemId, stopId } = useLocalSearchParams<{ itemId?: string; stopId?: string }>();
  const { stops, cargo } = usePlan();
  // Both are kept from the first render, so that a pending write does not replace the form.
  const [item] = useState(cargo.find(({ id }) => id === itemId));
  const [needsStop, setNeedsStop] = useState(stops.length === 0);

  // New cargo most often belongs to the same stop as the item that was added last.
  const preferredStopId = item?.stopId ?? stopId ?? cargo.at(-1)?.stopId;
  const initialStop = stops.find(({ id }) => id === preferredStopId) ?? stops[0];

  if (itemId !== undefined && !item) {
    return <NotFoundScreen title="Cargo not found" message="It may have been deleted." />;
  }
  if (needsStop || !initialStop)
    return <StopEditor onContinueToCargo={() => setNeedsStop(false)} />;
  return <CargoEditor item={item} initialStopId={initialStop.id} />;
}

import type { ReactElement } from 'react';

import { StopNumber } from '@/components/markers';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import type { Stop } from '@/domain/model';

interface StopPickerSheetProps {
  title: string;
  stops: readonly Stop[];
  selectedStop?: Stop;
  onSelect: (stop: Stop) => void;
  onClose: () => void;
}

export function StopPickerSheet({
  stops,
  selectedStop,
  ...sheetProps
}: StopPickerSheetProps): ReactElement {
  return (
    <ChoiceSheet
      {...sheetProps}
      selectedValue={selectedStop}
      choices={stops.map((stop) => ({
        value: stop,
        title: stop.name,
        description: stop.address,
        leading: <StopNumber value={stop.position} />,
      }))}
    />
  );
}

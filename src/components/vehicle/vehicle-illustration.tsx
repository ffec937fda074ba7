import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';

import { usePalette } from '@/ui/theme';
import { getVehicleGeometry, VEHICLE_HEIGHT } from '@/ui/vehicle/vehicle-geometry';

import { SegmentBox } from './segment-box';
import { VehicleOutline } from './vehicle-outline';

const WIDTH = 300;
const STOP_POSITIONS = [3, 2, 1];

/** A three-stop vehicle with only the last stop loaded, for empty states and explanations. */
export function VehicleIllustration(): ReactElement {
  const palette = usePalette();
  const { cargoArea } = getVehicleGeometry(WIDTH);
  const slotWidth = cargoArea.width / STOP_POSITIONS.length;
  return (
    <Svg aria-hidden width="100%" height={84} viewBox={`0 0 ${WIDTH} ${VEHICLE_HEIGHT}`}>
      <VehicleOutline
        width={WIDTH}
        cabColor={palette.primary}
        lineColor={palette.controlOutline}
        backgroundColor={palette.background}
      />
      {STOP_POSITIONS.map((stopPosition, index) => (
        <SegmentBox
          key={stopPosition}
          {...cargoArea}
          x={cargoArea.x + index * slotWidth + 1}
          width={slotWidth - 4}
          label={stopPosition}
          fillColor={index === 0 ? palette.panelSegment : null}
          labelColor={index === 0 ? palette.onPanel : palette.textLow}
        />
      ))}
    </Svg>
  );
}

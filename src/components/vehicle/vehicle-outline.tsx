import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import {
  CAB_PATH,
  getVehicleGeometry,
  HEADLIGHT_PATH,
  WHEEL_CENTER_Y,
  WHEEL_RADIUS,
} from '@/ui/vehicle/vehicle-geometry';

interface VehicleOutlineProps {
  width: number;
  cabColor: string;
  lineColor: string;
  backgroundColor: string;
}

/** The empty vehicle. Must be a child of an `Svg`. */
export function VehicleOutline({
  width,
  cabColor,
  lineColor,
  backgroundColor,
}: VehicleOutlineProps): ReactElement {
  const { bodyPath, doorPath, chassisPath, wheelCentersX } = getVehicleGeometry(width);
  return (
    <G>
      <Path d={CAB_PATH} fill={cabColor} fillRule="evenodd" />
      <Path d={chassisPath} fill={cabColor} />
      <Path d={HEADLIGHT_PATH} fill={lineColor} />
      <Path d={bodyPath} fill="none" stroke={lineColor} strokeWidth={2} strokeLinecap="round" />
      <Path d={doorPath} stroke={lineColor} strokeWidth={2} strokeDasharray="5 4" />
      {wheelCentersX.map((centerX) => (
        <G key={centerX} fill={backgroundColor}>
          <Circle cx={centerX} cy={WHEEL_CENTER_Y} r={WHEEL_RADIUS + 4} />
          <Circle
            cx={centerX}
            cy={WHEEL_CENTER_Y}
            r={WHEEL_RADIUS}
            stroke={lineColor}
            strokeWidth={4}
          />
        </G>
      ))}
    </G>
  );
}

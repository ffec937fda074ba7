export const VEHICLE_HEIGHT = 74;
export const WHEEL_CENTER_Y = 62;
export const WHEEL_RADIUS = 7.5;

export const CAB_PATH =
  'M55 18H27Q21 18 18 23L5 40Q2 44 2 49V56Q2 60 6 60H55Z M46 25H28Q26 25 25 26.5L16 39H46Z';
export const HEADLIGHT_PATH = 'M2 46H7Q9 46 9 48Q9 50 7 50H2Z';

const BODY_START_X = 60;

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface VehicleGeometry {
  bodyPath: string;
  doorPath: string;
  chassisPath: string;
  wheelCentersX: number[];
  cargoArea: Rectangle;
}

/** A side view with the cab on the left. Only the body stretches with `width`. */
export function getVehicleGeometry(width: number): VehicleGeometry {
  const doorX = width - 2;
  return {
    bodyPath: `M${doorX} 2H${BODY_START_X + 7}Q${BODY_START_X} 2 ${BODY_START_X} 9V55H${doorX}`,
    doorPath: `M${doorX} 8V50`,
    chassisPath: `M50 57H${doorX - 10}V61H50Z`,
    wheelCentersX: [33, doorX - 76, doorX - 52],
    cargoArea: { x: BODY_START_X + 5, y: 8, width: doorX - BODY_START_X - 11, height: 41 },
  };
}

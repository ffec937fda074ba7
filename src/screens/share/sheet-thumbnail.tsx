import type { ReactElement } from 'react';
import { Circle, G, Rect, Svg } from 'react-native-svg';

import { VehicleOutline } from '@/components/vehicle/vehicle-outline';
import { PALETTES } from '@/ui/palette';

import type { SheetKind } from './use-share-actions';

const WIDTH = 68;
const HEIGHT = 92;
const LOAD_LABEL_WIDTHS = [22, 16, 25, 19, 14];
const CARGO_OFFSETS_X = [67, 109, 151];
const STOP_OFFSETS_Y = [18, 52];

// Paper is white in both themes.
const colors = PALETTES.light;

function ItemLine({ y, labelWidth }: { y: number; labelWidth: number }): ReactElement {
  return (
    <G transform={`translate(8 ${y})`}>
      <Rect
        x={0.4}
        y={0.4}
        width={4.2}
        height={4.2}
        rx={1}
        fill="none"
        stroke={colors.controlOutline}
        strokeWidth={0.8}
      />
      <Rect x={7} width={5} height={5} rx={1.5} fill={colors.primary} />
      <Rect x={15} y={1.5} width={labelWidth} height={2} rx={1} fill={colors.controlOutline} />
      <Rect x={44} y={1.5} width={8} height={2} rx={1} fill={colors.outline} />
    </G>
  );
}

function LoadSheetDrawing(): ReactElement {
  return (
    <G>
      <G transform="translate(8 18) scale(0.26)">
        <VehicleOutline
          width={200}
          cabColor={colors.primary}
          lineColor={colors.primary}
          backgroundColor={colors.surface}
        />
        {CARGO_OFFSETS_X.map((x) => (
          <Rect key={x} x={x} y={9} width={37} height={38} rx={5} fill={colors.panelSegment} />
        ))}
      </G>
      {LOAD_LABEL_WIDTHS.map((labelWidth, index) => (
        <ItemLine key={labelWidth} y={43 + index * 9} labelWidth={labelWidth} />
      ))}
    </G>
  );
}

function DeliverySheetDrawing(): ReactElement {
  return (
    <G>
      {STOP_OFFSETS_Y.map((y) => (
        <G key={y} transform={`translate(0 ${y})`}>
          <Rect x={6} width={56} height={12} rx={3} fill={colors.infoContainer} />
          <Circle cx={12} cy={6} r={3.5} fill={colors.info} />
          <Rect x={18} y={4.75} width={18} height={2.5} rx={1} fill={colors.primary} />
          <Rect x={42} y={8} width={17} height={0.8} fill={colors.controlOutline} />
          <ItemLine y={16} labelWidth={22} />
          <ItemLine y={25} labelWidth={16} />
        </G>
      ))}
    </G>
  );
}

/** A schematic first page, which tells the two sheets apart at a glance. */
export function SheetThumbnail({ kind }: { kind: SheetKind }): ReactElement {
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect
        x={0.5}
        y={0.5}
        width={WIDTH - 1}
        height={HEIGHT - 1}
        rx={6}
        fill={colors.surface}
        stroke={colors.outline}
      />
      <Rect x={8} y={8} width={28} height={4} rx={2} fill={colors.primary} />
      <Rect x={48} y={9} width={12} height={2} rx={1} fill={colors.controlOutline} />
      {kind === 'load' ? <LoadSheetDrawing /> : <DeliverySheetDrawing />}
    </Svg>
  );
}

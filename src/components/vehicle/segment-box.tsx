import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies } from '@/ui/tokens';
import type { Rectangle } from '@/ui/vehicle/vehicle-geometry';

const FONT_SIZE = 14;

interface SegmentBoxProps extends Rectangle {
  label: string | number;
  /** Null draws a dashed outline, for cargo that is not in the vehicle. */
  fillColor: string | null;
  labelColor: string;
}

/** One labelled segment. Must be a child of an `Svg`. */
export function SegmentBox({
  x,
  y,
  width,
  height,
  label,
  fillColor,
  labelColor,
}: SegmentBoxProps): ReactElement {
  return (
    <G>
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={5}
        fill={fillColor ?? 'none'}
        stroke={fillColor ? 'none' : labelColor}
        strokeDasharray="3 3"
      />
      <SvgText
        x={x + width / 2}
        y={y + height / 2 + FONT_SIZE * 0.35}
        fill={labelColor}
        fontFamily={fontFamilies.bold}
        fontSize={FONT_SIZE}
        textAnchor="middle"
      >
        {label}
      </SvgText>
    </G>
  );
}

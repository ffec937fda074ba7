import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { usePalette } from '@/ui/theme';
import { layOutRangeLabels, type SegmentShape } from '@/ui/vehicle/segment-layout';

import { SegmentBox } from './segment-box';
import { SEGMENT_COLORS } from './segment-colors';

function buildBarPath({ bounds: { x, y, width, height } }: SegmentShape): string {
  return `M${x.toFixed(2)} ${y}v${height}h${width.toFixed(2)}V${y}Z`;
}

/** Draws the cargo. Unlabelled bars share one path per color, so the view count stays constant. */
export function SegmentShapes({ shapes }: { shapes: readonly SegmentShape[] }): ReactElement {
  const palette = usePalette();
  const barsByColor = groupBy(
    shapes.filter((shape) => !shape.hasLabel),
    ({ segment }) => palette[SEGMENT_COLORS[segment.state].fill ?? 'panelShape'],
  );
  return (
    <G>
      {Object.entries(barsByColor).map(([color, bars]) => (
        <Path key={color} d={bars.map(buildBarPath).join('')} fill={color} />
      ))}
      {shapes
        .filter((shape) => shape.hasLabel)
        .map(({ segment, bounds }, index) => {
          const { fill, label } = SEGMENT_COLORS[segment.state];
          return (
            <SegmentBox
              key={index}
              {...bounds}
              label={segment.stop.position}
              fillColor={fill && palette[fill]}
              labelColor={palette[label]}
            />
          );
        })}
      {layOutRangeLabels(shapes).map(({ text, bounds }) => (
        <SegmentBox
          key={bounds.x}
          {...bounds}
          label={text}
          fillColor={palette.panel}
          labelColor={palette.panelCaption}
        />
      ))}
    </G>
  );
}

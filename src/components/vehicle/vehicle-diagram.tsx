import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { Touchable } from '@/components/touchable';
import type { VehicleSegment } from '@/domain/vehicle-segments';
import { usePalette } from '@/ui/theme';
import { layOutSegments } from '@/ui/vehicle/segment-layout';
import { describeVehicle } from '@/ui/vehicle/vehicle-description';
import { getVehicleGeometry, VEHICLE_HEIGHT } from '@/ui/vehicle/vehicle-geometry';

import { SegmentShapes } from './segment-shapes';
import { VehicleOutline } from './vehicle-outline';

/** The width on a typical phone, used until the view is measured. */
const INITIAL_WIDTH = 326;

interface VehicleDiagramProps {
  segments: readonly VehicleSegment[];
  onSelectSegment: (segment: VehicleSegment) => void;
}

/** The loading sequence from the front to the door. Must be inside a `Panel`. */
export function VehicleDiagram({ segments, onSelectSegment }: VehicleDiagramProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [selection, setSelection] = useState<{ index: number; nextIndex: number } | null>(null);
  const touchXRef = useRef(0);

  // The labelled range follows the last tap, until another segment becomes the next one.
  const nextIndex = segments.findIndex((segment) => segment.state === 'next');
  const focusIndex = selection?.nextIndex === nextIndex ? selection.index : nextIndex;
  const shapes = layOutSegments(segments, getVehicleGeometry(width).cargoArea, focusIndex);

  function selectTouchedSegment(): void {
    const index = Math.max(
      0,
      shapes.findLastIndex(({ bounds }) => bounds.x <= touchXRef.current),
    );
    const segment = segments[index];
    if (!segment) return;
    setSelection({ index, nextIndex });
    onSelectSegment(segment);
  }

  return (
    <Touchable
      role="img"
      aria-label={describeVehicle(segments)}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onPressIn={({ nativeEvent }) => {
        touchXRef.current = nativeEvent.locationX;
      }}
      onPress={selectTouchedSegment}
    >
      <View style={styles.drawing}>
        <Svg width="100%" height={VEHICLE_HEIGHT}>
          <VehicleOutline
            width={width}
            cabColor={palette.panelShape}
            lineColor={palette.panelLine}
            backgroundColor={palette.panel}
          />
          <SegmentShapes shapes={shapes} />
        </Svg>
      </View>
    </Touchable>
  );
}

// The drawing takes no touches, so that `locationX` is relative to the whole diagram.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { usePalette } from '@/ui/theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  onPanel?: boolean;
}

export function ProgressBar({ label, value, max, onPanel }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percentage = max === 0 ? 0 : (100 * value) / max;
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect
          {...shape}
          width="100%"
          fill={onPanel ? palette.panelShape : palette.surfaceVariant}
        />
        <Rect
          {...shape}
          width={`${percentage}%`}
          fill={onPanel ? palette.panelSuccess : palette.success}
        />
      </Svg>
    </View>
  );
}

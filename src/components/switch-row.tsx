import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/ui/theme';
import { radius } from '@/ui/tokens';

import { MenuRow } from './menu-row';

interface SwitchRowProps {
  title: string;
  description: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  leading?: ReactNode;
}

/** The whole row is the switch. A native `Switch` inside it would be a second, smaller control. */
export function SwitchRow({ checked, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <MenuRow
      {...rowProps}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.checkedTrack]}>
          <View style={[styles.thumb, checked && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    justifyContent: 'center',
    width: 50,
    height: 30,
    paddingHorizontal: 4,
    borderWidth: 2,
    borderColor: palette.controlOutline,
    borderRadius: radius.pill,
    backgroundColor: palette.surfaceVariant,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 1,
    borderColor: palette.info,
    backgroundColor: palette.info,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: palette.controlOutline,
  },
  checkedThumb: { width: 24, height: 24, backgroundColor: palette.onStatus },
}));

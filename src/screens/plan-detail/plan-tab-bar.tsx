import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { createStyleHook } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

const TABS = [
  { routeName: 'stops', label: 'Stops', icon: MapPin },
  { routeName: 'cargo', label: 'Cargo', icon: Package },
  { routeName: 'loading', label: 'Loading', icon: Truck },
];

interface PlanTabBarProps {
  isVertical: boolean;
  selectedRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function PlanTabBar({
  isVertical,
  selectedRouteName,
  onSelect,
}: PlanTabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={isVertical ? styles.rail : [styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'info' : 'textLow';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(routeName)}
            style={[styles.tab, !isVertical && styles.barTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon source={icon} color={color} />
            </View>
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    backgroundColor: palette.surface,
  },
  rail: { gap: spacing.sm, paddingLeft: spacing.md },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 6 },
  barTab: { flex: 1 },
  indicator: {
    paddingHorizontal: 19,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: palette.infoContainer },
}));

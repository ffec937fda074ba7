import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardRow } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { Column } from '@/components/stack';
import { SwitchRow } from '@/components/switch-row';
import { useApplication } from '@/hooks/use-application';
import { useSetting } from '@/hooks/use-setting';
import { useSettingsUpdate } from '@/screens/shared/use-settings-update';
import { spacing } from '@/ui/tokens';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'kg, cm' },
  { value: 'imperial', label: 'lb, in' },
] as const;

export function DisplaySettings(): ReactElement {
  const { services } = useApplication();
  const theme = useSetting('theme');
  const unitSystem = useSetting('unitSystem');
  const dynamicColor = useSetting('dynamicColor');
  const updateSettings = useSettingsUpdate();
  const [supportsDynamicColor] = useState(() => services.getDynamicColors() !== null);
  return (
    <View>
      <SectionHeader title="Display" />
      <CardRow isFirst isLast={!supportsDynamicColor} style={styles.controls}>
        <Column gap="sm">
          <AppText variant="label">Theme</AppText>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
        </Column>
        <Column gap="sm">
          <AppText variant="label">Units</AppText>
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={unitSystem}
            onChange={(value) => updateSettings({ unitSystem: value })}
          />
        </Column>
      </CardRow>
      {supportsDynamicColor && (
        <CardRow isLast>
          <SwitchRow
            title="Dynamic color"
            description="Match the phone’s wallpaper"
            checked={dynamicColor}
            onChange={(value) => updateSettings({ dynamicColor: value })}
          />
        </CardRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.lg, padding: spacing.lg } });

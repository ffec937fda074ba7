import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { MenuGroup } from '@/components/menu-group';

import { BackupSettings } from './backup-settings';
import { DisplaySettings } from './display-settings';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <DisplaySettings />
        <BackupSettings />
        <MenuGroup
          title="App"
          actions={[
            {
              title: 'About Stowline',
              description: 'Version, safety notice, licences',
              icon: Info,
              onPress: () => router.navigate('/settings/about'),
            },
          ]}
        />
      </ScrollContent>
    </Screen>
  );
}

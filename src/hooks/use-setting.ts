import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useApplication } from './use-application';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { settingsStore } = useApplication();
  return useStore(settingsStore.state, (state) => state.settings[key]);
}

import type { Settings } from '@/domain/settings';
import { useApplication } from '@/hooks/use-application';

import { useSaveRunner } from './use-save-runner';

export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useApplication();
  const runSave = useSaveRunner();
  return (changes) => void runSave(() => settingsStore.updateSettings(changes));
}

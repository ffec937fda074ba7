import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/key-value-storage';
import { readSettings, writeSettings } from '@/database/settings-repository';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { createTaskQueue, type TaskQueue } from './task-queue';

interface SettingsState {
  isLoaded: boolean;
  settings: Settings;
}

export class SettingsStore {
  readonly state: StoreApi<SettingsState> = createStore<SettingsState>(() => ({
    isLoaded: false,
    settings: DEFAULT_SETTINGS,
  }));

  private readonly database: Database;
  private readonly enqueueTask: TaskQueue = createTaskQueue();

  constructor(database: Database) {
    this.database = database;
  }

  async loadSettings(): Promise<void> {
    this.state.setState({ isLoaded: true, settings: await readSettings(this.database) });
  }

  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.enqueueTask(async () => {
      const settings = { ...this.state.getState().settings, ...changes };
      await writeSettings(this.database, settings);
      this.state.setState({ settings });
    });
  }
}

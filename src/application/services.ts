import type { Database } from '@/database/key-value-storage';
import type { DynamicColors } from '@/domain/dynamic-colors';
import type { EditContext } from '@/domain/model';
import type { Settings } from '@/domain/settings';

import type { FileService } from './file-service';
import type { PrintService } from './print-service';

/** Everything that the app needs from the device. An entry point or a test supplies it. */
export interface Services extends Database, EditContext {
  files: FileService;
  printer: PrintService;
  /** Returns null where the device has no wallpaper colors. */
  getDynamicColors: () => DynamicColors | null;
  /** Themes what the system draws for the app: keyboard, navigation bar and share sheet. */
  setNativeTheme: (theme: Settings['theme']) => void;
}

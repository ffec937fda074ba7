import type { Scene } from './scene';

export const BACKUP_SCENES: Scene[] = [];

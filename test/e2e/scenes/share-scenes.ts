import type { Scene } from './scene';

export const SHARE_SCENES: Scene[] = [];

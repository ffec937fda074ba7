import type { Scene } from './scene';

export const ROUTE_SHEET_SCENES: Scene[] = [];

import { APP_SCENES } from './app-scenes';
import { CHECKLIST_SCENES } from './checklist-scenes';
import { PLANNING_SCENES } from './planning-scenes';

export const SCENES = [...APP_SCENES, ...PLANNING_SCENES, ...CHECKLIST_SCENES];

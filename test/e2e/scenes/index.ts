import { APP_SCENES } from './app-scenes';
import { BACKUP_SCENES } from './backup-scenes';
import { CHECKLIST_SCENES } from './checklist-scenes';
import { PLANNING_SCENES } from './planning-scenes';
import { ROUTE_SHEET_SCENES } from './route-sheet-scenes';
import { SHARE_SCENES } from './share-scenes';

export const SCENES = [
  ...APP_SCENES,
  ...PLANNING_SCENES,
  ...CHECKLIST_SCENES,
  ...ROUTE_SHEET_SCENES,
  ...BACKUP_SCENES,
  ...SHARE_SCENES,
];

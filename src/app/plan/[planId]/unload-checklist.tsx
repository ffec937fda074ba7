export { UnloadChecklistScreen as default } from '@/screens/unload-checklist/unload-checklist-screen';

export { LoadChecklistScreen as default } from '@/screens/load-checklist/load-checklist-screen';

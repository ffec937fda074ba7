export { StopEditorScreen as default } from '@/screens/stop-editor/stop-editor-screen';

export { CargoEditorScreen as default } from '@/screens/cargo-editor/cargo-editor-screen';

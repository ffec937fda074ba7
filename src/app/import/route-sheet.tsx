export { RouteSheetImportScreen as default } from '@/screens/route-sheet-import/route-sheet-import-screen';

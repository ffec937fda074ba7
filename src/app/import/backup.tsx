export { BackupImportScreen as default } from '@/screens/backup-import/backup-import-screen';

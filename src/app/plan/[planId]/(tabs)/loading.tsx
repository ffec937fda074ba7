export { LoadingTab as default } from '@/screens/loading-tab/loading-tab';

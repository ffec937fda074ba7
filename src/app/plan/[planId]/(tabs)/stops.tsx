export { StopsTab as default } from '@/screens/stops-tab/stops-tab';

export { LoadSummaryScreen as default } from '@/screens/summary/load-summary-screen';

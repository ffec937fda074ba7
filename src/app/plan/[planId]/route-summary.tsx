export { RouteSummaryScreen as default } from '@/screens/summary/route-summary-screen';

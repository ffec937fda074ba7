export { PlanListScreen as default } from '@/screens/plan-list/plan-list-screen';

export { PlanLayout as default } from '@/screens/plan-detail/plan-layout';

export { PlanTabsLayout as default } from '@/screens/plan-detail/plan-tabs-layout';

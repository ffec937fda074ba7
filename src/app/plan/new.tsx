export { NewPlanScreen as default } from '@/screens/plan-editor/new-plan-screen';

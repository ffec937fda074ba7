export { EditPlanScreen as default } from '@/screens/plan-editor/edit-plan-screen';

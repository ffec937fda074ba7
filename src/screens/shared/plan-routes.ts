import { mapValues } from 'es-toolkit/object';
import { router, type Href } from 'expo-router';

type PlanRouteName =
  | 'stops'
  | 'cargo'
  | 'loading'
  | 'edit'
  | 'stop-editor'
  | 'cargo-editor'
  | 'load-checklist'
  | 'unload-checklist'
  | 'load-summary'
  | 'route-summary'
  | 'share';

export function buildPlanHref(
  planId: string,
  routeName: PlanRouteName,
  params?: { stopId?: string; itemId?: string },
): Href {
  // expo-router encodes a parameter once but decodes it twice, and an imported id can contain "%".
  const encodedParams = mapValues({ planId, ...params }, (value = '') => encodeURIComponent(value));
  return { pathname: `/plan/[planId]/${routeName}`, params: encodedParams };
}

/** Opens a plan directly above the plan list, closing whatever else is open. */
export function switchToPlan(planId: string, routeName: PlanRouteName): void {
  router.dismissTo('/');
  router.push(buildPlanHref(planId, routeName));
}

export function openRouteSheetImport(targetPlanId: string): void {
  const planId = encodeURIComponent(targetPlanId);
  router.navigate({ pathname: '/import/route-sheet', params: { planId } });
}

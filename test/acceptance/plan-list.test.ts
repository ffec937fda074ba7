import { buildPlanRecord, readSamplePlan } from '@test/support/builders';
import {
  enterText,
  listRowNames,
  pressButton,
  pressControl,
  renderApp,
} from '@test/support/render-app';

it('lists only the plan that contains the searched address', async () => {
  await renderApp({ plans: [readSamplePlan('tuesday'), readSamplePlan('accents')] });

  await enterText('Search plans, stops, cargo', 'mill la');

  expect(listRowNames('plan-card')).toEqual(['Tuesday route']);
});

it('sorts by total weight, descending, with pinned plans on top', async () => {
  const plans = [100, 300, 50, 200].map((unitWeightKg) =>
    buildPlanRecord({
      name: `Plan ${unitWeightKg}`,
      pinned: unitWeightKg === 50,
      stops: [{ items: [{ unitWeightKg }] }],
    }),
  );
  await renderApp({ plans });

  await pressButton(/^Sort:/);
  await pressControl('radio', 'Total weight');
  await pressButton('Close');

  expect(listRowNames('plan-card')).toEqual(['Plan 50', 'Plan 300', 'Plan 200', 'Plan 100']);
});

import { screen } from '@testing-library/react-native';

import { buildPlanRecord } from '@test/support/builders';
import { enterText, getText, pressButton, renderPlan, submitText } from '@test/support/render-app';

const SEARCH_LABEL = 'Label, tag or stop';

const currentStop = {
  name: 'Bakery',
  items: [
    { label: 'P-100', tags: ['4006381'] },
    { label: 'P-1001' },
    { label: 'Twin' },
    { label: 'Twin' },
  ],
};
const otherStop = { name: 'Hôtel', items: [{ label: 'Linen' }] };

describe.each([
  ['load-checklist', 'loaded', [otherStop, currentStop]],
  ['unload-checklist', 'unloaded', [currentStop, otherStop]],
])('in the %s', (routeName, participle, stops) => {
  function expectTickCount(tickCount: number) {
    expect(screen.getByText(`${tickCount} of 5 ${participle}`)).toBeOnTheScreen();
  }

  beforeEach(async () => {
    await renderPlan(buildPlanRecord({ stops }), routeName);
    await pressButton('Find cargo');
  });

  it.each([
    ['label', 'lin', 'Linen'],
    ['tag', '4006', 'P-100'],
    ['stop', 'hotel', 'Linen'],
  ])('finds cargo by %s', async (_field, query, expectedName) => {
    await enterText(SEARCH_LABEL, query);

    expect(getText(screen.getByRole('checkbox'), 0)).toBe(expectedName);
  });

  it('ticks a single exact match on Enter and clears the field', async () => {
    await submitText(SEARCH_LABEL, 'p-100');

    expectTickCount(1);
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('does not untick an item that is scanned twice', async () => {
    await submitText(SEARCH_LABEL, '4006381');
    await submitText(SEARCH_LABEL, '4006381');

    expectTickCount(1);
    expect(screen.getByText('Already ticked')).toBeOnTheScreen();
  });

  it.each(['Twin', 'Lin'])(
    'ticks nothing for "%s", which has no single exact match',
    async (code) => {
      await submitText(SEARCH_LABEL, code);

      expectTickCount(0);
    },
  );

  it('names an unknown code and clears it for the next scan', async () => {
    await submitText(SEARCH_LABEL, '999');

    expect(screen.getByText('“999” is not in this plan')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['Cancel', 0],
    ['Tick anyway', 1],
  ])('asks about an item for another stop, and obeys "%s"', async (answer, tickCount) => {
    await submitText(SEARCH_LABEL, 'Linen');
    await pressButton(answer);

    expectTickCount(tickCount);
  });
});

it('finds a stop without cargo in the unload checklist', async () => {
  await renderPlan(
    buildPlanRecord({ stops: [{ name: 'Bakery' }, { name: 'School' }] }),
    'unload-checklist',
  );

  await pressButton('Find cargo');
  await enterText(SEARCH_LABEL, 'sch');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/School/);
});

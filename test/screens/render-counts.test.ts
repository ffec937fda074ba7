import type { NamedExoticComponent } from 'react';

import { ChecklistItemRow } from '@/screens/checklist/checklist-item-row';
import { LoadingRow } from '@/screens/loading-tab/loading-row';
import { UnloadStopRow } from '@/screens/unload-checklist/unload-stop-row';
import { readSamplePlan } from '@test/support/builders';
import { pressButton, pressControl, renderPlan } from '@test/support/render-app';

function spyOnRender<Props>(component: NamedExoticComponent<Props>) {
  // A memoized component keeps its render function in `type`, which React's typings omit.
  return jest.spyOn(component as unknown as { type: (props: Props) => unknown }, 'type');
}

const itemRowSpy = spyOnRender(ChecklistItemRow);
const stopRowSpy = spyOnRender(UnloadStopRow);
const loadingRowSpy = spyOnRender(LoadingRow);

async function listRowsRenderedBy(interact: () => Promise<void>) {
  for (const spy of [itemRowSpy, stopRowSpy, loadingRowSpy]) spy.mockClear();
  await interact();
  return [
    ...[...itemRowSpy.mock.calls, ...loadingRowSpy.mock.calls].map(([{ item }]) => item.label),
    ...stopRowSpy.mock.calls.map(([{ stop }]) => stop.name),
  ].sort();
}

it('renders only the ticked row on a load tick', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'loading');
  await pressButton('Start loading');

  const renderedRows = await listRowsRenderedBy(() => pressControl('checkbox', 'Clay pots × 10'));

  expect(renderedRows).toEqual(['Clay pots']);
});

it('renders only the ticked row, its stop and the rows behind it on an unload tick', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'loading');
  await pressButton('Unload');

  const renderedRows = await listRowsRenderedBy(() => pressControl('checkbox', 'Butter × 3'));

  expect(renderedRows).toEqual(['Butter', 'Corner Bakery', 'Flour sacks']);
});

it('renders only the two swapped rows on a move', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'loading');

  const renderedRows = await listRowsRenderedBy(() => pressButton('Move Fence panels up'));

  expect(renderedRows).toEqual(['Compost bags', 'Fence panels']);
});

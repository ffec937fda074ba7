import * as checkboxRowModule from '@/components/checkbox-row';
import * as dragHandleModule from '@/components/reorderable/drag-handle';
import { readSamplePlan } from '@test/support/builders';
import { pressButton, pressControl, renderPlan } from '@test/support/render-app';

// Each checklist row renders one CheckboxRow, and each reorderable row renders one DragHandle.
const checkboxRowSpy = jest.spyOn(checkboxRowModule, 'CheckboxRow');
const dragHandleSpy = jest.spyOn(dragHandleModule, 'DragHandle');

async function listRowsRenderedBy(interact: () => Promise<void>) {
  checkboxRowSpy.mockClear();
  dragHandleSpy.mockClear();
  await interact();
  return [
    ...checkboxRowSpy.mock.calls.map(([props]) => props.label),
    ...dragHandleSpy.mock.calls.map(([props]) => props.rowName),
  ].sort();
}

it('renders only the ticked row on a load tick', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'loading');
  await pressButton('Start loading');

  const renderedRows = await listRowsRenderedBy(() => pressControl('checkbox', 'Clay pots × 10'));

  expect(renderedRows).toEqual(['Clay pots × 10']);
});

it('renders only the ticked row, its stop and the rows behind it on an unload tick', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'loading');
  await pressButton('Unload');

  const renderedRows = await listRowsRenderedBy(() => pressControl('checkbox', 'Butter × 3'));

  expect(renderedRows).toEqual(['Butter × 3', 'Corner Bakery', 'Flour sacks × 3']);
});

it('renders only the two swapped rows on a move', async () => {
  await renderPlan(readSamplePlan('tuesday'), 'loading');

  const renderedRows = await listRowsRenderedBy(() => pressButton('Move Fence panels up'));

  expect(renderedRows).toEqual(['Compost bags', 'Fence panels']);
});

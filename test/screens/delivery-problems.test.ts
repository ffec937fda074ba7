import { screen } from '@testing-library/react-native';

import { buildException, buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import {
  enterText,
  getControl,
  listRowNames,
  pressButton,
  pressControl,
  renderPlan,
} from '@test/support/render-app';

async function openButterProblem() {
  const services = await renderPlan(readSamplePlan('tuesday'), 'unload-checklist');
  await pressButton('Options for Butter');
  return services;
}

describe('for an item', () => {
  it('records the reason, the pieces and the note', async () => {
    await openButterProblem();

    await pressControl('radio', 'Damaged');
    await enterText(/^Pieces affected/, '1');
    await pressControl('switch', 'Stays on board');
    await enterText('Note (optional)', 'Crushed');
    await pressButton('Save');

    expect(screen.getByText('Damaged: 1 of 3, still on board · Crushed')).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await openButterProblem();

    await pressButton('Save');

    expect(screen.getByText('Choose what happened')).toBeOnTheScreen();
  });

  it('refuses more pieces than the item has', async () => {
    await openButterProblem();

    await pressControl('radio', 'Missing');
    await enterText(/^Pieces affected/, '4');
    await pressButton('Save');

    expect(screen.getByText('Must be a whole number from 1 to 3')).toBeOnTheScreen();
  });

  it('keeps the sheet and its note when the write fails', async () => {
    const services = await openButterProblem();
    await pressControl('radio', 'Other');
    await enterText('Note (optional)', 'Wrong brand');
    services.storage.failNextCall();

    await pressButton('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Wrong brand');
  });

  it('asks before discarding a typed note', async () => {
    await openButterProblem();
    await enterText('Note (optional)', 'Wrong brand');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a refused item', () => {
  beforeEach(() =>
    renderPlan(
      buildThreeStopPlan({}, { A: { deliveryException: buildException('refused') } }),
      'unload-checklist',
    ),
  );

  it('blocks the later stops without holding up the next one', () => {
    expect(getControl('button', 'B')).toHaveTextContent(
      /Next stop.*Blocked by 1 item still on board/,
    );
  });

  it('can have its problem edited', async () => {
    await pressButton('A');
    await pressButton('Box A');
    await pressControl('radio', 'Missing');
    await pressButton('Save');

    expect(getControl('button', 'Box A')).toHaveTextContent(/Missing$/);
  });

  it('can be ticked again once its problem is removed', async () => {
    await pressButton('A');
    await pressButton('Box A');
    await pressButton('Remove problem');

    expect(getControl('checkbox', 'Box A')).not.toBeChecked();
  });
});

describe('for a whole stop', () => {
  beforeEach(async () => {
    await renderPlan(readSamplePlan('tuesday'), 'unload-checklist');
    await pressButton('Options for Corner Bakery');
    await pressButton('Report a problem at this stop');
    await pressControl('radio', 'Nobody there');
    await pressButton('Save');
  });

  it('applies to every item without counting any as unloaded', () => {
    expect(getControl('button', 'Corner Bakery')).toHaveTextContent(/0 of 3 unloaded · 3 problems/);
  });

  it('is removed from every item at once', async () => {
    await pressButton('Corner Bakery');
    await pressButton('Options for Corner Bakery');
    await pressButton('Edit the stop’s problem');
    await pressButton('Remove problem');

    expect(getControl('button', 'Corner Bakery')).toHaveTextContent(/3 items · 96 kgNext stop$/);
  });
});

describe('closing summary', () => {
  beforeEach(async () => {
    const record = buildThreeStopPlan(
      { name: 'Monday' },
      { B: { deliveryException: buildException('refused') }, C: { notLoadedReason: 'cancelled' } },
    );
    await renderPlan(record, 'unload-checklist');
    await pressControl('checkbox', 'Box A');
    await pressButton(/^Route finished/);
  });

  it('lists what was delivered, is still on board and was not loaded', () => {
    for (const title of ['Delivered', 'Still on board', 'Not loaded']) {
      expect(screen.getByText(`${title} · 1 item`)).toBeOnTheScreen();
    }
  });

  it('starts a new plan from what was not delivered', async () => {
    await pressButton('New plan from what is left');

    expect(screen.getByText('Monday (follow-up)')).toBeOnTheScreen();
    expect(listRowNames('loading-row')).toEqual(['1. Box C', '2. Box B']);
  });
});

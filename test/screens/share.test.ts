import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

import { finishedPlan, tuesdayPlan } from '@test/e2e/scenes/scene-plans';
import { buildPlanRecord, buildThreeStopPlan, readSamplePlan } from '@test/support/builders';
import { FAKE_FONT_URI } from '@test/support/fake-printer';
import { advanceTime, pressButton, renderApp } from '@test/support/render-app';

function openShareScreen(record = tuesdayPlan) {
  return renderApp({ plans: [record, buildThreeStopPlan()], url: `/plan/${record.plan.id}/share` });
}

function getSheetButton(sheetName: string, buttonName: string) {
  return within(screen.getByLabelText(sheetName)).getByLabelText(buttonName);
}

async function pressSheetButton(sheetName: string, buttonName: string) {
  await fireEventAsync.press(getSheetButton(sheetName, buttonName));
  await advanceTime();
}

describe('the share screen', () => {
  it('opens from the route summary', async () => {
    await renderApp({ plans: [finishedPlan], url: '/plan/tuesday/route-summary' });

    await pressButton('Share');

    expect(screen.getByLabelText('Delivery sheet')).toHaveTextContent(
      /12 of 14 unloaded.*2 problems/,
    );
  });

  it('warns of blocked items before the load sheet is printed', async () => {
    await openShareScreen(readSamplePlan('custom'));

    expect(screen.getByLabelText('Load sheet')).toHaveTextContent(/1 blocked/);
  });

  it('offers only the delivery sheet for a plan without cargo', async () => {
    await openShareScreen(buildPlanRecord({ stops: [{}] }));

    expect(getSheetButton('Load sheet', 'Print')).toBeDisabled();
    expect(getSheetButton('Delivery sheet', 'Print')).toBeEnabled();
  });

  it('leads from an empty plan to the stop editor', async () => {
    await openShareScreen(readSamplePlan('empty'));

    await pressButton('Add stop');

    expect(screen.getByLabelText(/^Address/)).toBeOnTheScreen();
  });
});

describe('a sheet', () => {
  it('prints on the paper of the locale', async () => {
    const { printer } = await openShareScreen();

    await pressSheetButton('Load sheet', 'Print');

    expect(printer.printedDocuments).toMatchObject([
      {
        pageWidthPt: 612,
        pageHeightPt: 792,
        html: expect.stringContaining('Tuesday route · Load sheet'),
      },
    ]);
  });

  it('is shared as a PDF named after the plan', async () => {
    const { printer } = await openShareScreen();

    await pressSheetButton('Delivery sheet', 'Share PDF');

    expect(printer.sharedDocuments).toMatchObject([
      {
        fileName: 'Tuesday-route-delivery-sheet.pdf',
        html: expect.stringContaining('14 Mill Lane'),
      },
    ]);
  });

  it('embeds the fonts that the print service reads', async () => {
    const { printer } = await openShareScreen();

    await pressSheetButton('Load sheet', 'Print');

    expect(printer.printedDocuments[0]?.html).toContain(FAKE_FONT_URI);
  });

  it('uses the units of the settings', async () => {
    const { printer } = await renderApp({
      plans: [tuesdayPlan],
      settings: { unitSystem: 'imperial' },
      url: '/plan/tuesday/share',
    });

    await pressSheetButton('Load sheet', 'Print');

    expect(printer.printedDocuments[0]?.html).toContain('1,635.83 lb');
  });

  it('prints once on a double tap', async () => {
    const { printer } = await openShareScreen();
    const printButton = getSheetButton('Load sheet', 'Print');

    await act(async () => {
      fireEvent.press(printButton);
      fireEvent.press(printButton);
    });
    await advanceTime();

    expect(printer.printedDocuments).toHaveLength(1);
  });

  it.each([
    ['Print', 'Could not print'],
    ['Share PDF', 'Could not share the PDF'],
  ])('shows the cause when "%s" fails', async (buttonName, expectedText) => {
    const { printer } = await openShareScreen();
    printer.error = new Error('Call was rejected.\n→ Caused by: Cannot create or open a file');

    await pressSheetButton('Load sheet', buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Cannot create or open a file')).toBeOnTheScreen();
  });

  it('can be printed again after a failure', async () => {
    const { printer } = await openShareScreen();
    printer.error = new Error('Printer is offline');
    await pressSheetButton('Load sheet', 'Print');
    printer.error = null;

    await pressSheetButton('Load sheet', 'Print');

    expect(printer.printedDocuments).toHaveLength(1);
    expect(screen.queryByText('Could not print')).toBeNull();
  });
});

describe('a file', () => {
  it('sends this plan alone, with its ticks and problems, as a backup', async () => {
    const { files } = await openShareScreen(finishedPlan);

    await pressButton('Send to another phone');

    expect(files.sharedFiles).toMatchObject([
      { name: 'Tuesday-route-plan.json', mimeType: 'application/json' },
    ]);
    expect(JSON.parse(files.sharedFiles[0]!.content)).toMatchObject({
      format: 'cargo-plan-backup',
      plans: [finishedPlan],
    });
  });

  it('exports the cargo as a spreadsheet', async () => {
    const { files } = await openShareScreen(readSamplePlan('accents'));

    await pressButton('Export spreadsheet');

    expect(files.sharedFiles).toEqual([
      {
        name: 'Łódź-Tromsø-cargo.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('Crème fraîche'),
      },
    ]);
  });

  it.each([
    ['Send to another phone', 'Could not send the plan'],
    ['Export spreadsheet', 'Could not export the spreadsheet'],
  ])('shows the cause when "%s" fails', async (buttonName, expectedText) => {
    const { files } = await openShareScreen();
    files.refusesWrites = true;

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('No space left on device')).toBeOnTheScreen();
  });
});

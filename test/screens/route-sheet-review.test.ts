import { screen } from '@testing-library/react-native';

import { readStoredPlans, type FakeServices } from '@test/support/fake-services';
import {
  enterText,
  getControl,
  pressButton,
  pressControl,
  restartApp,
} from '@test/support/render-app';
import { generateSheetRows, OPEN_WEIGHT_CSV } from '@test/support/route-sheet-samples';
import { chooseFile, confirmImport, openReview } from '@test/support/route-sheet-steps';
import { buildWorkbook } from '@test/support/workbooks';

function listStoredStopNames(services: FakeServices) {
  return readStoredPlans(services).flatMap(({ stops }) => stops.map((stop) => stop.name));
}

function listStoredLabels(services: FakeServices) {
  return readStoredPlans(services).flatMap(({ cargo }) => cargo.map((item) => item.label));
}

describe('choices', () => {
  it('shows each mapped column with a value from a delivery row', async () => {
    await openReview('harbour-friday.csv');

    expect(getControl('button', 'Street + Town')).toHaveTextContent(/7 Pier Road, Eastport/);
  });

  it('shows the cargo of a stop', async () => {
    await openReview('harbour-friday.csv');

    await pressButton('3 items · 182 kg');

    expect(screen.getByText('Potatoes × 4')).toBeOnTheScreen();
  });

  it('creates nothing while a question is open', async () => {
    const services = await openReview('Friday.csv', OPEN_WEIGHT_CSV);

    await confirmImport();

    expect(screen.getByText('Answer the question above first')).toBeOnTheScreen();
    expect(readStoredPlans(services)).toEqual([]);
  });

  it('applies the answer about a decimal separator', async () => {
    await openReview('Friday.csv', 'Stop;kg\nCafe;1,250\nInn;10');

    await pressControl('radio', '1250');

    expect(screen.getByText('1,260 kg')).toBeOnTheScreen();
  });

  it('changes the assumed unit from its notice', async () => {
    await openReview('Friday.csv', 'Stop,Weight\nCafe,2000\nInn,500');

    await pressButton('Weights read as kilograms');
    await pressControl('radio', 'Grams');

    expect(screen.getByText('2.5 kg')).toBeOnTheScreen();
  });

  it('imports a column that the user adds', async () => {
    const services = await openReview('Friday.csv', 'Stop,Krovinys\nCafe,Oil');

    await pressButton('Add a column');
    await pressControl('radio', 'Cargo');
    await pressControl('checkbox', 'Krovinys');
    await pressButton('Done');
    await confirmImport();

    expect(listStoredLabels(services)).toEqual(['Oil']);
  });

  it('imports guessed columns once they are confirmed', async () => {
    const services = await openReview('no-header.tsv');

    await pressButton('Confirm columns');
    await confirmImport();

    expect(listStoredStopNames(services)).toEqual(['Net Loft', 'Dock Cafe']);
  });

  it('takes the header row that the user chooses', async () => {
    await openReview('Friday.csv', 'Gavėjas;Adresas\nCafe;1 Slip Lane');

    await pressButton('Header row');
    await pressControl('radio', 'Row 1');

    expect(getControl('button', 'Gavėjas')).toHaveTextContent(/Cafe/);
  });

  it('imports the worksheet that the user chooses', async () => {
    const workbook = buildWorkbook({
      Monday: generateSheetRows(3, 1),
      Tuesday: [['Stop'], ['Cafe']],
    });
    const services = await openReview('week.xlsx', workbook);

    await pressButton('Reading “Monday”');
    await pressControl('radio', 'Tuesday');
    await confirmImport();

    expect(listStoredStopNames(services)).toEqual(['Cafe']);
  });
});

describe('remembered choices', () => {
  async function importAndRestart() {
    const services = await openReview('Friday.csv', OPEN_WEIGHT_CSV);
    await pressControl('radio', 'For the whole row');
    await confirmImport();
    await restartApp(services, '/import/route-sheet');
    return services;
  }

  it('apply to the next file with the same headers', async () => {
    const services = await importAndRestart();

    await chooseFile(services, 'Monday.csv', `Monday\n${OPEN_WEIGHT_CSV.toUpperCase()}`);

    expect(getControl('radio', 'For the whole row')).toBeChecked();
  });

  it('do not apply to other headers', async () => {
    const services = await importAndRestart();

    await chooseFile(services, 'Monday.csv', OPEN_WEIGHT_CSV.replace('Qty', 'Pieces'));

    expect(getControl('radio', 'For the whole row')).not.toBeChecked();
  });
});

describe('flagged rows', () => {
  it('opens the problems instead of creating the plan', async () => {
    const services = await openReview('problem-rows.csv');

    await confirmImport();

    expect(screen.getByText('Unit weight (kg) “approx 40”: must be a number')).toBeOnTheScreen();
    expect(readStoredPlans(services)).toEqual([]);
  });

  it('keeps the stops of skipped problem rows', async () => {
    const services = await openReview('problem-rows.csv');

    await pressButton('3 rows have a problem');
    await pressButton('Skip 3 rows');
    await pressButton('Done');
    await confirmImport();

    expect(listStoredStopNames(services)).toEqual(['Net Loft', 'Dock Cafe']);
    expect(listStoredLabels(services)).toEqual(['Oil']);
  });

  it('imports a corrected row', async () => {
    const services = await openReview('Friday.csv', 'Stop,Cargo,Qty\nCafe,Oil,some');

    await pressButton('1 row has a problem');
    await pressButton('Correct row 2');
    await enterText('Qty', '4');
    await pressButton('Save');
    await pressButton('Done');
    await confirmImport();

    expect(readStoredPlans(services)).toMatchObject([{ cargo: [{ label: 'Oil', quantity: 4 }] }]);
  });

  it('does not accept a correction that is still invalid', async () => {
    await openReview('problem-rows.csv');
    await pressButton('3 rows have a problem');
    await pressButton('Correct row 3');

    await enterText('Unit weight (kg)', '70000');

    expect(screen.getByText('Must be from 0 to 50,000 kg')).toBeOnTheScreen();
    expect(getControl('button', 'Save')).toBeDisabled();
  });

  it('imports a skipped row that the user includes', async () => {
    const services = await openReview('harbour-friday.csv');

    await pressButton('2 rows skipped');
    await pressButton('Include row 2');
    await pressButton('Done');
    await confirmImport();

    expect(listStoredStopNames(services)).toEqual([
      'Depot',
      'The Net Loft',
      'Dock Cafe',
      'Anchor Inn',
    ]);
  });
});

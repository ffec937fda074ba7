import { range } from 'es-toolkit/math';

import { readChoiceHistory, rememberChoices } from '@/database/sheet-choices-repository';
import { NO_CHOICES } from '@/domain/route-sheet/sheet-choices';
import { suggestSelection } from '@/domain/route-sheet/sheet-selection';
import { parseSheetText } from '@/domain/route-sheet/tables/sheet-text';
import { createFakeServices } from '@test/support/fake-services';

function buildEntry(headerSignature: string, tableName = '') {
  return { headerSignature, tableName, choices: NO_CHOICES };
}

it('keeps the choices of the latest 20 header rows', async () => {
  const database = createFakeServices();

  for (const index of range(21)) await rememberChoices(database, buildEntry(String(index)));

  const history = await readChoiceHistory(database);
  expect(history.map((entry) => Number(entry.headerSignature))).toEqual(range(20, 0, -1));
});

it('replaces the earlier entry for the same headers', async () => {
  const database = createFakeServices();
  await rememberChoices(database, buildEntry('stop', 'Monday'));

  await rememberChoices(database, buildEntry('stop', 'Tuesday'));

  expect(await readChoiceHistory(database)).toEqual([buildEntry('stop', 'Tuesday')]);
});

it('reads an invalid stored value as no history', async () => {
  const database = createFakeServices();
  await database.storage.set('route-sheet:choices', '[{"choices":1}]');

  expect(await readChoiceHistory(database)).toEqual([]);
});

it('finds a header row that the user chose in an earlier file', () => {
  const table = parseSheetText('Friday\nGavėjas;Adresas\nCafe;1 Slip Lane');

  const { headerRow } = suggestSelection([table], [buildEntry('gavejas\tadresas')]);

  expect(headerRow?.rowNumber).toBe(2);
});

it('prefers the worksheet that was imported before', () => {
  const tables = ['Van 1', 'Van 2'].map((name) => ({ ...parseSheetText('Stop\nCafe'), name }));

  expect(suggestSelection(tables, [buildEntry('stop', 'Van 2')]).table.name).toBe('Van 2');
});

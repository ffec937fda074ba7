import { getSkipReasons, reviewLines } from '@test/support/route-sheet-reading';

it.each([
  ['Order status', 'CANCELED', 'Open'],
  ['Statut', 'Annulée', 'En cours'],
  ['Cancelled?', 'yes', 'no'],
  ['cancelled_at', '2027-01-04 10:00', ''],
])('skips a row whose "%s" is "%s"', async (header, cancelledValue, otherValue) => {
  const review = await reviewLines(
    `Stop,Cargo,${header}`,
    `Bakery,Flour,${otherValue}`,
    `Hotel,Linen,${cancelledValue}`,
  );

  expect(getSkipReasons(review)).toEqual({ 3: 'cancelled' });
});

it('skips the later lines of a cancelled order', async () => {
  const review = await reviewLines(
    'Order,Shipping name,Item,Cancelled at',
    '#1,Bakery,Flour,2027-01-04',
    '#1,,Butter,',
    '#2,Hotel,Linen,',
  );

  expect(getSkipReasons(review)).toEqual({ 2: 'cancelled', 3: 'cancelled' });
});

it('keeps a row of which only some pieces are cancelled', async () => {
  const review = await reviewLines('Stop,Cargo,Qty,Cancelled qty', 'Bakery,Flour,5,1');

  expect(getSkipReasons(review)).toEqual({});
});
